export * from './accounts';
export * from './fieldRecords';
export * from './loanBook';
export * from './logs';
export * from './media';
