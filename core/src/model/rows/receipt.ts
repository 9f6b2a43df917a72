import * as field from '../fields';
import { rowSchema } from './row';

export const receiptSchema = rowSchema({
  image_key: field.requiredText('name'),
  ocr_text: field.text('page').default(''),
  parsed_json: field.optional(field.json),
  confidence: field.optional(field.json),
});
