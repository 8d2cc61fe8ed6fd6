export * from './accounts';
export * from './fieldRecords';
export * from './imports';
export * from './loanBook';
export * from './logs';
export * from './media';
export * from './reconciliations';
