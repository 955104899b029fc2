import type { ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';
import Aurora from '@shared/assets/banner-aurora.svg';
import Overdrive from '@shared/assets/banner-overdrive.svg';
import Ridge from '@shared/assets/banner-ridge.svg';
import Ringworld from '@shared/assets/banner-ringworld.svg';
import Uptown from '@shared/assets/banner-uptown.svg';
import Volcano from '@shared/assets/banner-volcano.svg';
import Catnip from '@shared/assets/frame-catnip.svg';
import Champion from '@shared/assets/frame-champion.svg';
import Circuit from '@shared/assets/frame-circuit.svg';
import Glacier from '@shared/assets/frame-glacier.svg';
import Orbit from '@shared/assets/frame-orbit.svg';
import Wildfire from '@shared/assets/frame-wildfire.svg';

// The keys are the backend's cosmetic ids. An id that this release lacks shows no cosmetic.

type ArtById = Partial<Record<string, ComponentType<SvgProps>>>;

/** The size of a frame divided by the size of its avatar. */
export const FRAME_SCALE = 1.64;

export const frames: ArtById = {
  orbit: Orbit,
  catnip: Catnip,
  circuit: Circuit,
  glacier: Glacier,
  wildfire: Wildfire,
  champion: Champion,
};

export const banners: ArtById = {
  ridge: Ridge,
  aurora: Aurora,
  uptown: Uptown,
  overdrive: Overdrive,
  volcano: Volcano,
  ringworld: Ringworld,
};

export const nameGradients: Partial<Record<string, readonly [string, ...string[]]>> = {
  frost: ['#8FE0FF', '#B0C6FF'],
  lime: ['#D8FF7A', '#5FE8C0'],
  dusk: ['#C9A7FF', '#FF9F8A'],
  ember: ['#FFE27A', '#FF7A6B'],
  prism: ['#FF9FD2', '#B79CFF', '#7FDBFF'],
  gold: ['#FFCF5C', '#FFF3C9', '#F5A21F'],
};
