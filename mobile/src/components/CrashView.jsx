// What the error boundary shows in place of the screens.
import Button from './Button.jsx'
import EmptyView from './EmptyView.jsx'
import Screen from './Screen.jsx'

export default function CrashView({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyView
        icon="alert-triangle"
        tone="error"
        title="Something went wrong"
        message="Your changes and photos are safe on this phone and will still be sent."
      >
        <Button label="Back to your events" onPress={resetErrorBoundary} />
      </EmptyView>
    </Screen>
  )
}
