import type { ComponentType } from 'react';

import type { IconName } from '@/components/icon';
import type { BusinessPages } from '@/services/navigation';

import { DetailsPage } from './details-page';
import { HoursPage, SpecialHoursPage } from './hours-pages';
import { OverviewPage } from './overview-page';
import { PhotosPage } from './photos-page';
import { ServicesPage } from './services-page';
import { TeamPage } from './team-page';
import type { PageProps } from './venue-form';

export const PAGES: {
  name: keyof BusinessPages;
  icon: IconName;
  Page: ComponentType<PageProps>;
}[] = [
  { name: 'Overview', icon: 'home', Page: OverviewPage },
  { name: 'Details', icon: 'map-pin', Page: DetailsPage },
  { name: 'Hours', icon: 'clock', Page: HoursPage },
  { name: 'SpecialHours', icon: 'moon', Page: SpecialHoursPage },
  { name: 'Services', icon: 'tag', Page: ServicesPage },
  { name: 'Photos', icon: 'image', Page: PhotosPage },
  { name: 'Team', icon: 'users', Page: TeamPage },
];
