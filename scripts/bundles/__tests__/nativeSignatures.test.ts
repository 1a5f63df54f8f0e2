import { findMissingKotlinMethods, findMissingObjcMethods } from '../nativeSignatures';

describe('findMissingKotlinMethods', () => {
  const javaInterface = 'public abstract void seek(double offset, Promise promise);';

  it('accepts an override that spans lines', () => {
    const code = 'override fun seek(\n  offset: Double,\n  promise: Promise,\n) = Unit';
    expect(findMissingKotlinMethods(javaInterface, code)).toEqual([]);
  });

  it('reports an override with another parameter type', () => {
    const code = 'override fun seek(offset: Int, promise: Promise)';
    expect(findMissingKotlinMethods(javaInterface, code)).toEqual([
      'override fun seek(offset: Double, promise: Promise)',
    ]);
  });
});

describe('findMissingObjcMethods', () => {
  const header = '@protocol Spec\n- (void)seek:(double)offset\n  resolve:(Block)resolve;\n@end';

  it('accepts the same selector and types', () => {
    const code = '- (void)seek:(double)offset resolve:(Block)resolve {}';
    expect(findMissingObjcMethods(header, code)).toEqual([]);
  });

  it('reports a method with another selector', () => {
    const code = '- (void)seek:(double)offset resolver:(Block)resolve {}';
    expect(findMissingObjcMethods(header, code)).toHaveLength(1);
  });
});
