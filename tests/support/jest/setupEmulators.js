import { closeAdmin } from '../admin.js';
import { closeClients } from '../clients.js';

afterAll(async () => {
  await closeClients();
  await closeAdmin();
});
