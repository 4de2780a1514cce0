import type { CategoryId } from '@dhuri/domain';
import bin from '../../assets/images/bin.webp';
import caliper from '../../assets/images/caliper.webp';
import chuck from '../../assets/images/chuck.webp';
import cone from '../../assets/images/cone.webp';
import cordlessDrill from '../../assets/images/cordless-drill.webp';
import drill from '../../assets/images/drill.webp';
import earMuffs from '../../assets/images/ear-muffs.webp';
import flapDisc from '../../assets/images/flap-disc.webp';
import grinder from '../../assets/images/grinder.webp';
import helmet from '../../assets/images/helmet.webp';
import palletTruck from '../../assets/images/pallet-truck.webp';
import toolTrolley from '../../assets/images/tool-trolley.webp';
import trolley from '../../assets/images/trolley.webp';
import workbench from '../../assets/images/workbench.webp';

export const illustrations = {
  bin,
  caliper,
  chuck,
  cone,
  cordlessDrill,
  drill,
  earMuffs,
  flapDisc,
  grinder,
  helmet,
  palletTruck,
  toolTrolley,
  trolley,
  workbench,
};

export type IllustrationName = keyof typeof illustrations;

export const categoryImages: Record<CategoryId, number> = {
  'cutting-tools': drill,
  'power-hand-tools': cordlessDrill,
  safety: helmet,
  'abrasives-adhesives': flapDisc,
  'facility-furniture': workbench,
};
