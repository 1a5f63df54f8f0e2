import { parseCoordinate } from '../parseCoordinate';

describe('parseCoordinate', () => {
  it.each([
    '26.85, 80.95',
    ' 26.85 80.95 ',
    '(26.85;80.95)',
    '२६.८५, ८०.९५',
    '26.850000° N, 80.950000° E',
    '26.85n 80.95e',
    `26°51'00"N 80°57'00"E`,
    '26° 51′ N, 80° 57′ E',
    '80.95E 26.85N',
    '80.95,26.85',
  ])('reads %s', text => {
    expect(parseCoordinate(text)).toEqual({
      lat: expect.closeTo(26.85, 9),
      lng: expect.closeTo(80.95, 9),
    });
  });

  it('reads southern and western positions as negative', () => {
    expect(parseCoordinate('12.5 S, -45.25')).toEqual({ lat: -12.5, lng: -45.25 });
  });

  it.each(['', '26.85', 'खिरिया', '126.85, 80.95', '26.85N 80.95N', `26°61'N 80°57'E`, '1, 2, 3'])(
    'refuses "%s"',
    text => {
      expect(parseCoordinate(text)).toBeNull();
    },
  );
});
