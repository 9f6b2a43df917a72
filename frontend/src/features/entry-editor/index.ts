export { EntryEditor } from './components/EntryEditor';
export { receiptFileOf } from './receipt-sources';
