import { vars } from 'nativewind';
import { useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import useTheme, { buildTheme, ThemeContext } from '../../hooks/useTheme';
import { cssVariables } from '../../styles';

// Follows the system unless given a scheme. A nested provider keeps the accent of the one above it.
export default function ThemeProvider({ scheme, accent, children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const inherited = useTheme().accent;
  const theme = useMemo(() => buildTheme(scheme ?? system, accent ?? inherited), [scheme, system, accent, inherited]);
  const variables = useMemo(() => vars(cssVariables(theme.colors)), [theme]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        <View className="flex-1 bg-page">{children}</View>
      </View>
    </ThemeContext>
  );
}
