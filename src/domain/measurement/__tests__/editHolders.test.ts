import { appendHolder, getShareBalance, type Holder, removeHolder } from '../editHolders';

function createHolders(...shares: string[]): Holder[] {
  return shares.map(share => ({ name: '', share }));
}

describe('getShareBalance', () => {
  it.each([
    [['0.333', '0.333', '0.333'], 'complete'],
    [['1/2', '1/2', ''], 'missing'],
    [['1/2', '0.498'], 'left'],
    [['1/2', '50.2%'], 'over'],
  ])('reads %j as %s', (shares, expected) => {
    expect(getShareBalance(createHolders(...shares)).status).toBe(expected);
  });
});

describe('appendHolder', () => {
  it('gives the new holder what is left over', () => {
    expect(appendHolder(createHolders('1/2', '1/3'))).toEqual(createHolders('1/2', '1/3', '1/6'));
  });
});

describe('removeHolder', () => {
  it('keeps equal shares equal', () => {
    expect(removeHolder(createHolders('1/3', '1/3', '1/3'), 0)).toEqual(
      createHolders('1/2', '1/2'),
    );
  });

  it('leaves unequal shares as typed', () => {
    expect(removeHolder(createHolders('1/2', '1/3', '1/6'), 0)).toEqual(
      createHolders('1/3', '1/6'),
    );
  });
});
