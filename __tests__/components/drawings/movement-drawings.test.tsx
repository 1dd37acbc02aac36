import { useIsFocused } from 'expo-router';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';

import { MovementAnimation } from '@/components/drawings/movement-animation';
import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Icon } from '@/components/ui/icon';
import { findDrawing } from '@/lib/drawings/find-drawing';
import { findThumbnail, renderStill } from '@/lib/drawings/still';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('@/components/ui/icon', () => ({ Icon: () => null }));

const getRenderedPaths = () => screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.d);
const getPathData = ({ paths }) => paths.map(({ data }) => data);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe('MovementThumbnail', () => {
  it('draws a movement of the catalog', () => {
    render(<MovementThumbnail movementId="wall-ball" />);
    expect(getRenderedPaths()).toEqual(getPathData(findThumbnail('wall-ball')));
    expect(screen.UNSAFE_queryByType(Icon)).toBeNull();
  });

  it.each([undefined, 'unknown'])('shows an icon for the id %s', (movementId) => {
    render(<MovementThumbnail movementId={movementId} />);
    expect(getRenderedPaths()).toEqual([]);
    expect(screen.UNSAFE_queryByType(Icon)).not.toBeNull();
  });
});

describe('MovementAnimation', () => {
  const createAnimation = () => <MovementAnimation movementId="air-squat" size={200} />;

  async function renderAnimation(isMotionReduced) {
    jest.mocked(useIsFocused).mockReturnValue(true);
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
    render(createAnimation());
    await advanceTime(0);
  }

  async function setFocusAndAdvance(isFocused) {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    screen.rerender(createAnimation());
    await advanceTime(200);
    return getRenderedPaths();
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('plays only while its screen is focused', async () => {
    await renderAnimation(false);
    const firstPaths = getRenderedPaths();
    const laterPaths = await setFocusAndAdvance(true);
    expect(laterPaths).not.toEqual(firstPaths);
    expect(await setFocusAndAdvance(false)).toEqual(laterPaths);
    expect(await setFocusAndAdvance(true)).not.toEqual(laterPaths);
  });

  it('shows the still pose under reduced motion', async () => {
    await renderAnimation(true);
    await advanceTime(500);
    expect(getRenderedPaths()).toEqual(getPathData(renderStill(findDrawing('air-squat'), 'full')));
  });
});
