import { writeFileSync } from 'node:fs';
import { COMMANDS_PAGE_PATH, commandsPage } from './commandsPage';

writeFileSync(COMMANDS_PAGE_PATH, commandsPage());
