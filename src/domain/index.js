export { v4 as createId } from 'uuid';

export * from './appError';
export * from './chainOrder';
export * from './checkForm';
export * from './configuration';
export * from './distance';
export * from './fields';
export * from './form';
export * from './formEditing';
export * from './knownUnit';
export * from './limits';
export * from './numbers';
export * from './quantity';
export * from './rules';
export * from './serverUrl';
export * from './ticket';
export * from './time';
export * from './unitId';
