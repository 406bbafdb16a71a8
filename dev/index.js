// Development entry point: the same App on the local backend, for Expo Go and the browser preview.
import App from '@rigday/mobile/App.js'
import { registerRootComponent } from 'expo'
import { createDevServices } from './app/createDevServices.js'
import PushBanner from './app/PushBanner.jsx'
import './app/preview.css'

const services = createDevServices()

function DevRoot() {
  return (
    <>
      <App services={services} />
      <PushBanner push={services.push} />
    </>
  )
}

registerRootComponent(DevRoot)
