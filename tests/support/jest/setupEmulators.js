import { closeAdmin } from '../core/admin.js';
import { closeClients } from '../core/clients.js';

afterAll(async () => {
  await closeClients();
  await closeAdmin();
});
