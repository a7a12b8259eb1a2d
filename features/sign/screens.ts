import { CertificatesScreen } from './certificates/CertificatesScreen';
import { SignatureDetailsScreen } from './details/SignatureDetailsScreen';
import { SignScreen } from './placement/SignScreen';
import { NewSignatureScreen } from './signatures/NewSignatureScreen';
import { SignatureLibraryScreen } from './signatures/SignatureLibraryScreen';

export const SIGN_SCREENS = {
  Sign: SignScreen,
  NewSignature: NewSignatureScreen,
  SignatureLibrary: SignatureLibraryScreen,
  Certificates: CertificatesScreen,
  SignatureDetails: SignatureDetailsScreen,
};
