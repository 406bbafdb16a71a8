// Production entry point.
import { registerRootComponent } from 'expo'
import App from './App.js'
import { createServices } from './src/services/createServices.js'
import { readFirebaseConfig } from './src/services/readFirebaseConfig.js'

const services = createServices(readFirebaseConfig())

function Root() {
  return <App services={services} />
}

registerRootComponent(Root)
