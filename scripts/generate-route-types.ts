import { runExpo } from './expo-cli';

// This command writes .expo/types, which the type check needs for typed routes.
runExpo(['customize', 'tsconfig.json']);
