label: Stop
picker: choice
default: airport
typed:
  target: en {text}
  english: at {text}
items:
  airport:
    label: The airport
    target: en el aeropuerto
    english: at the airport
  madrid:
    label: Madrid
    target: en Madrid
    english: at Madrid
  barcelona:
    label: Barcelona
    target: en Barcelona
    english: at Barcelona
  seville:
    label: Seville
    target: en Sevilla
    english: at Seville
  valencia:
    label: Valencia
    target: en Valencia
    english: at Valencia
  malaga:
    label: Málaga
    target: en Málaga
    english: at Málaga
  granada:
    label: Granada
    target: en Granada
    english: at Granada
  cordoba:
    label: Córdoba
    target: en Córdoba
    english: at Córdoba
  zaragoza:
    label: Zaragoza
    target: en Zaragoza
    english: at Zaragoza
  segovia:
    label: Segovia
    target: en Segovia
    english: at Segovia
  salamanca:
    label: Salamanca
    target: en Salamanca
    english: at Salamanca
  alicante:
    label: Alicante
    target: en Alicante
    english: at Alicante
  cadiz:
    label: Cádiz
    target: en Cádiz
    english: at Cádiz
  jerez:
    label: Jerez
    target: en Jerez
    english: at Jerez
  girona:
    label: Girona
    target: en Girona
    english: at Girona
  logrono:
    label: Logroño
    target: en Logroño
    english: at Logroño
  avila:
    label: Ávila
    target: en Ávila
    english: at Ávila
  burgos:
    label: Burgos
    target: en Burgos
    english: at Burgos
  leon:
    label: León
    target: en León
    english: at León
  valladolid:
    label: Valladolid
    target: en Valladolid
    english: at Valladolid
  ourense:
    label: Ourense
    target: en Ourense
    english: at Ourense
  tarragona:
    label: Tarragona
    target: en Tarragona
    english: at Tarragona
  figueres:
    label: Figueres
    target: en Figueres
    english: at Figueres
  sitges:
    label: Sitges
    target: en Sitges
    english: at Sitges
  ronda:
    label: Ronda
    target: en Ronda
    english: at Ronda
  cuenca:
    label: Cuenca
    target: en Cuenca
    english: at Cuenca
