// Runs Expo's command line in the current folder, kept off the network.
import { runExpo } from './stack/expo';

runExpo(process.argv.slice(2), process.cwd()).on('exit', (code) => process.exit(code ?? 1));
