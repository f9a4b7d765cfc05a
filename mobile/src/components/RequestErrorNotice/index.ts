export { RequestErrorNotice, showRequestError } from './RequestErrorNotice';
