import { setAdminEnvironment } from '../../../dev/backend/adminEnvironment';
import { UNIT_TEST_ADDRESS } from '../../../dev/environment';

setAdminEnvironment(UNIT_TEST_ADDRESS);
