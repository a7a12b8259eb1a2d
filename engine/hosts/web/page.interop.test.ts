import { testPhoneTransportContract } from '@/testing/contracts/phoneTransportContract';

describe('the engine page in WebKitGTK', () => testPhoneTransportContract('webkit'));
