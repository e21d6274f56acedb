import { profilePreview } from './profilePreview.js';

export { registerMember } from './registerMember.js';
export { requestSignInCode } from './requestSignInCode.js';
export { verifySignInCode } from './verifySignInCode.js';

export const publishProfile = profilePreview.trigger;
