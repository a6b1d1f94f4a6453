import { testBoot } from './testBoot';

testBoot('ios');
