// Says how many checklist entries are not ticked. It does not prevent completion.
import Banner from '../../components/Banner.jsx'
import { formatUntickedEntries } from './completionRules.js'

export default function UntickedBanner({ item }) {
  const message = formatUntickedEntries(item)
  return message && <Banner icon="check-square" message={message} />
}
