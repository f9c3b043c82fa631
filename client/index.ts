import { registerRootComponent } from 'expo';
import { InteractionManager, Platform } from 'react-native';

import { App } from '@/app/app';

// Without a deadline, a web list draws more rows only when the browser is idle, and a slow one
// is never idle while it is being scrolled.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

registerRootComponent(App);
