import { configureStore } from '@reduxjs/toolkit';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { DialogHost, OverlayProvider, ThemeProvider, ToastHost } from '../../../src/components/common';
import feedback from '../../../src/store/feedbackSlice';

// Renders one component with sheets, dialogs and toasts working, and without the rest of the app.
export function renderWithKit(element, { store = configureStore({ reducer: { feedback } }) } = {}) {
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <Provider store={store}>
        <ThemeProvider>
          <OverlayProvider>
            {children}
            <DialogHost />
          </OverlayProvider>
          <ToastHost />
        </ThemeProvider>
      </Provider>
    </GestureHandlerRootView>
  );
  return render(element, { wrapper });
}
