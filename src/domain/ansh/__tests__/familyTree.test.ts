import fc from 'fast-check';

import { distributeShares, type FamilyMember, formatShare, removeMember } from '..';

function createMember(id: string, parentId: string | null, shareText = ''): FamilyMember {
  return { id, parentId, name: id, relation: null, shareText };
}

function listHoldings(members: FamilyMember[], totalAreaM2: number) {
  return distributeShares(members, { areaM2: totalAreaM2, biswansiCount: 0 })
    .rows.filter(row => row.isHolder)
    .map(row => [row.member.id, formatShare(row.share), row.area?.areaM2]);
}

const THREE_GENERATIONS = [
  createMember('holder', null),
  createMember('widow', 'holder'),
  createMember('firstSon', 'holder'),
  createMember('secondSon', 'holder'),
  createMember('sonsWidow', 'secondSon'),
  createMember('grandson', 'secondSon'),
];

describe('distributeShares', () => {
  it('multiplies shares down the generations', () => {
    expect(listHoldings(THREE_GENERATIONS, 12_000)).toEqual([
      ['widow', '1/3', 4000],
      ['firstSon', '1/3', 4000],
      ['sonsWidow', '1/6', 2000],
      ['grandson', '1/6', 2000],
    ]);
  });

  it('divides what typed shares leave equally among the others', () => {
    const members = [
      createMember('a', null, '50%'),
      createMember('b', null),
      createMember('c', null),
    ];

    expect(listHoldings(members, 1000)).toEqual([
      ['a', '1/2', 500],
      ['b', '1/4', 250],
      ['c', '1/4', 250],
    ]);
  });

  it('reports the share that typed shares leave to nobody', () => {
    const distribution = distributeShares([createMember('a', null, '1/4')], {
      areaM2: 1000,
      biswansiCount: 160,
    });

    expect(formatShare(distribution.unallocatedShare)).toBe('3/4');
    expect(distribution.unallocatedArea).toEqual({ areaM2: 750, biswansiCount: 120 });
  });

  it.each([
    ['exceed the whole', '2/3', '2/3'],
    ['leave nothing for a sibling', '1', ''],
  ])('names the parent when typed shares %s', (_description, firstShare, secondShare) => {
    const parent = createMember('parent', null);
    const members = [
      parent,
      createMember('a', 'parent', firstShare),
      createMember('b', 'parent', secondShare),
    ];

    expect(distributeShares(members, null).overallocatedParents).toEqual([parent]);
  });

  it('gives areas that add up to the total in any tree', () => {
    const parentSeeds = fc.array(fc.nat(), { minLength: 1, maxLength: 40 });
    fc.assert(
      fc.property(
        parentSeeds,
        fc.nat(1_000_000),
        fc.nat(100_000),
        (seeds, areaM2, biswansiCount) => {
          const members = seeds.map((seed, index) => {
            const parentIndex = seed % (index + 1);
            return createMember(String(index), parentIndex === index ? null : String(parentIndex));
          });
          const { rows } = distributeShares(members, { areaM2, biswansiCount });

          expect(rows.reduce((sum, row) => sum + (row.area?.areaM2 ?? 0), 0)).toBe(areaM2);
          expect(rows.reduce((sum, row) => sum + (row.area?.biswansiCount ?? 0), 0)).toBe(
            biswansiCount,
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('removeMember', () => {
  it('removes the descendants too', () => {
    expect(removeMember(THREE_GENERATIONS, 'secondSon').map(({ id }) => id)).toEqual([
      'holder',
      'widow',
      'firstSon',
    ]);
  });
});
