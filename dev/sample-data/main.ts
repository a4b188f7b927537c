import { writeCatalogue } from './compiledServer';
import { loadSampleData } from './loadSampleData';

writeCatalogue(loadSampleData).then(
  churchCount =>
    console.log(`Added sample timetables to ${churchCount} churches.`),
  error => {
    console.error(error);
    process.exitCode = 1;
  },
);
