import {transformFileSync} from '@babel/core';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {assertAndroidBytecodeSize, assertNoDevSources} from '../../dev/bundle/bundleChecks';

describe('Firebase settings', () => {
  const projectRoot = process.cwd();

  /** Runs in an empty directory, so that the developer's own .env has no effect. */
  function compileFirebaseOptions(envFileContent) {
    const workingDirectory = mkdtempSync(path.join(tmpdir(), 'doorstep-env-'));
    writeFileSync(path.join(workingDirectory, '.env'), envFileContent);
    process.chdir(workingDirectory);
    try {
      const sourcePath = path.join(projectRoot, 'src/config/firebaseOptions.ts');
      // A new caller name makes Babel instantiate the plugin again.
      return transformFileSync(sourcePath, {cwd: projectRoot, caller: {name: workingDirectory}})
        .code;
    } finally {
      process.chdir(projectRoot);
      rmSync(workingDirectory, {recursive: true});
    }
  }

  it('inlines the values of .env', () => {
    const code = compileFirebaseOptions('FIREBASE_API_KEY=key-1\nFIREBASE_PROJECT_ID=project-1');

    expect(code).toMatch(/apiKey: ?"key-1",\s*projectId: ?"project-1"/);
  });

  it('names a missing variable', () => {
    expect(() => compileFirebaseOptions('FIREBASE_API_KEY=key-1')).toThrow(
      '"FIREBASE_PROJECT_ID" is not defined in .env',
    );
  });

  it('names an empty variable', () => {
    expect(() => compileFirebaseOptions('FIREBASE_API_KEY=\nFIREBASE_PROJECT_ID=p')).toThrow(
      '"FIREBASE_API_KEY" is not defined in .env',
    );
  });
});

describe('bundle checks', () => {
  it('names a source from dev/', () => {
    expect(() => assertNoDevSources(['/app/index.js', '/app/dev/logins.ts'], '/app')).toThrow(
      'sources=dev/logins.ts',
    );
  });

  it('accepts other directories named dev', () => {
    const sources = ['/home/dev/app/index.js', '/home/dev/app/node_modules/library/dev/index.js'];

    expect(() => assertNoDevSources(sources, '/home/dev/app')).not.toThrow();
  });

  it('accepts Android bytecode at the size limit', () => {
    expect(() => assertAndroidBytecodeSize(3900)).not.toThrow();
  });

  it('rejects Android bytecode over the size limit', () => {
    expect(() => assertAndroidBytecodeSize(3901)).toThrow('sizeKb=3901, limitKb=3900');
  });
});
