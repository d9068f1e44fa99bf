import type { StorybookConfig } from '@storybook/react-native';

const config: StorybookConfig = { stories: ['../stories/*.stories.tsx'], addons: [] };

export default config;
