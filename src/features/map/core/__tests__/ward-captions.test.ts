import { offsetFrom, screenDistance } from '../camera';
import { CAPTION_DROP, CAPTION_HEIGHT } from '../pin-art';
import { layoutWardCaptions } from '../ward-captions';

const ZOOM = 13;
const LABEL_POINT = [84, 28.2];

const createWard = (id) => ({ id, labelPoint: LABEL_POINT });
const layoutCaptions = (wards, pinPoints = []) =>
  layoutWardCaptions(wards, { pinPoints, zoom: ZOOM, getName: ({ id }) => id });

function getDistanceFromLabelPoint({ point }) {
  const center = offsetFrom({ center: point, zoom: ZOOM }, 0, CAPTION_DROP + CAPTION_HEIGHT / 2);
  return screenDistance(center, LABEL_POINT, ZOOM);
}

it("centres a caption on the ward's label point", () => {
  const [caption] = layoutCaptions([createWard('1')]);
  expect(getDistanceFromLabelPoint(caption)).toBeCloseTo(0);
});

it('offsets a caption that would overlap a pin', () => {
  const [caption] = layoutCaptions([createWard('1')], [LABEL_POINT]);
  expect(getDistanceFromLabelPoint(caption)).toBeCloseTo(30);
});

it('omits a caption that would overlap other captions at every offset', () => {
  const captions = layoutCaptions(['1', '2', '3', '4'].map(createWard));
  expect(captions.map(({ text }) => text)).toEqual(['1', '2', '3']);
});
