import { testPhoneTransportContract } from '@/testing/contracts/phoneTransportContract';

describe('the engine page in Chromium', () => testPhoneTransportContract('chromium'));
