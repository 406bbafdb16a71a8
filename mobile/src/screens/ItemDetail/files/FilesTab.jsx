// The item's files and the buttons that add one.
import { useRef } from 'react'
import { useSelector } from 'react-redux'
import EmptyView from '../../../components/EmptyView.jsx'
import { selectFiles } from '../../../store/optimisticSelectors.js'
import { useItemContext } from '../ItemContext.js'
import CardSegment from '../list/CardSegment.jsx'
import RecordList from '../list/RecordList.jsx'
import AddFileButtons from './AddFileButtons.jsx'
import FileRow from './FileRow.jsx'
import { useOpenFile } from './useOpenFile.js'

export default function FilesTab() {
  const { item } = useItemContext()
  const files = useSelector((state) => selectFiles(state, item.id))
  const { download, openFile, cancelDownload } = useOpenFile()
  const listRef = useRef(null)

  return (
    <>
      <AddFileButtons onAdded={() => listRef.current?.scrollToEnd()} />
      <RecordList
        ref={listRef}
        section="files"
        rows={files}
        renderRow={(file, index) => (
          <CardSegment isFirst={index === 0} isLast={index === files.length - 1}>
            <FileRow
              file={file}
              downloadFraction={download?.fileId === file.id ? download.fraction : undefined}
              onPress={() => openFile(file)}
              onCancelDownload={cancelDownload}
            />
          </CardSegment>
        )}
        emptyView={
          <EmptyView isCompact icon="paperclip" title="No files yet" message="Add a photo, a rider or a diagram." />
        }
      />
    </>
  )
}
