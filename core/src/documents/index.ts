export * from './csv';
export * from './html';
export * from './page';
export {
  BODY_STYLE,
  CELL_PADDING,
  CLASS_STYLES,
  PAGE,
  PREVIEW_WIDTH,
  TAG_STYLES,
} from './page-style';
