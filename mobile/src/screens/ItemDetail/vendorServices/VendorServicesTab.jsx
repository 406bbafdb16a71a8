// The read-only list of what vendors supply for the item.
import { useSelector } from 'react-redux'
import EmptyView from '../../../components/EmptyView.jsx'
import { selectStoredRecords } from '../../../store/storedSelectors.js'
import { useItemContext } from '../ItemContext.js'
import RecordList from '../list/RecordList.jsx'
import VendorServiceCard from './VendorServiceCard.jsx'

export default function VendorServicesTab() {
  const { item } = useItemContext()
  const vendorServices = useSelector((state) => selectStoredRecords(state, item.id, 'vendorServices'))

  return (
    <RecordList
      section="vendorServices"
      rows={vendorServices}
      renderRow={(vendorService) => <VendorServiceCard vendorService={vendorService} />}
      emptyView={
        <EmptyView isCompact icon="package" title="No services" message="Vendor services are added on the web." />
      }
    />
  )
}
