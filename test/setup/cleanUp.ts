import { closePhones } from '../support/phone';

afterEach(closePhones);
