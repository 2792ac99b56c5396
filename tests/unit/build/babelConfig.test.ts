import { transformFileSync } from '@babel/core';

it.each(['babel.config.js', 'dev/babel.config.js'])(
  '%s keeps callbacks inside their worklets when the React Compiler runs',
  configFile => {
    const { code } = transformFileSync('src/hooks/viewport/useViewportGesture.ts', {
      configFile: `./${configFile}`,
      caller: { name: 'metro', platform: 'ios', supportsReactCompiler: true },
    });

    expect(code).toContain('compiler-runtime');
    expect(code).not.toMatch(/\b_temp\d*\b/);
  }
);
