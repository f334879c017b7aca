export { account } from './en/account';
export { plans } from './en/plans';
export { app } from './en/app';
export { components } from './en/components';
export { errors } from './en/errors';
export { signIn } from './en/signIn';
