import { readdirSync } from 'node:fs';
import path from 'node:path';

// Jest loads React Native and the app again for each test file, so every suite shares this one.
for (const fileName of readdirSync(path.join(__dirname, 'suites')))
  describe(path.parse(fileName).name, () => void jest.requireActual(`./suites/${fileName}`));
