export { ChangedElsewhere } from './components/ChangedElsewhere';
export { ConflictNotice } from './components/ConflictNotice';
export { FirstDownload } from './components/FirstDownload';
export { HistoryButton } from './components/HistoryButton';
export { PendingMark } from './components/PendingMark';
export { SyncStatus } from './components/SyncStatus';
export { UnkeptWorkNotice } from './components/UnkeptWorkNotice';
