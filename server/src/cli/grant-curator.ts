import { OperatorError } from '../config.js';
import { emailSchema } from '../modules/auth/schemas.js';
import { grantCuratorRole } from '../modules/users/repository.js';
import { runDatabaseCommand } from './command.js';

await runDatabaseCommand(async (database) => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new OperatorError('Usage: npm run curator:grant -- <email>');
  if (!(await grantCuratorRole(database, email))) {
    throw new OperatorError(`No account has the address ${email}: its owner must sign in once first`);
  }
  console.log(`${email} is now a curator`);
});
