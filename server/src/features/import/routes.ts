import { getImportTemplate, importQuestions } from '@mba/domain/api/import';
import { DAY } from '@mba/domain/india-time';
import { type Feature, route } from '../../core/feature';
import { importFile } from './importing';
import { forgetAbandonedImports } from './saving';

// The byte order mark tells Excel that the file is UTF-8.
const TEMPLATE = {
  fileName: 'questions-template.csv',
  text: [
    '\uFEFFQuestion,Option A,Option B,Option C,Option D,Correct answer,Explanation,Difficulty,Section,Topic,Pool,Premium,Passage',
    'Replace this example. What is 20% of ₹450?,₹45,₹90,₹100,₹225,B,20% is a fifth: 450 ÷ 5 = 90.,Easy,,,,No,',
    '',
  ].join('\r\n'),
};

export const questionImport: Feature = {
  routes: [
    route(importQuestions, (core, { viewer, file, query }) =>
      importFile(core, viewer.id, file.content, query),
    ),
    route(getImportTemplate, async () => TEMPLATE),
  ],
  jobs: [{ name: 'forget abandoned imports', everyMs: DAY, run: forgetAbandonedImports }],
};
