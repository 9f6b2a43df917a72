export * from './before-you-pay';
export * from './changes';
export * from './coverage';
