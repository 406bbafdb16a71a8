// A card of rows with dividers between them.
import { Children, Fragment } from 'react'
import Card from './Card.jsx'
import Divider from './Divider.jsx'

export default function RowGroup({ children, ...cardProps }) {
  return (
    <Card hasPadding={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
