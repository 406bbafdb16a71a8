// The centred column of Sign In and First Login, which is narrower than other forms and has wider margins.
import { formColumn, spacing } from './theme.js'

export const credentialsColumn = { ...formColumn, maxWidth: 480, paddingHorizontal: spacing.xl }
