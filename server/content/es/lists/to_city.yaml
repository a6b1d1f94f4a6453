label: To
picker: choice
default: madrid
typed:
  target: a {text}
  english: to {text}
items:
  airport:
    label: The airport
    target: al aeropuerto
    english: to the airport
  madrid:
    label: Madrid
    target: a Madrid
    english: to Madrid
  barcelona:
    label: Barcelona
    target: a Barcelona
    english: to Barcelona
  seville:
    label: Seville
    target: a Sevilla
    english: to Seville
  valencia:
    label: Valencia
    target: a Valencia
    english: to Valencia
  malaga:
    label: Málaga
    target: a Málaga
    english: to Málaga
  granada:
    label: Granada
    target: a Granada
    english: to Granada
  cordoba:
    label: Córdoba
    target: a Córdoba
    english: to Córdoba
  bilbao:
    label: Bilbao
    target: a Bilbao
    english: to Bilbao
  san_sebastian:
    label: San Sebastián
    target: a San Sebastián
    english: to San Sebastián
  zaragoza:
    label: Zaragoza
    target: a Zaragoza
    english: to Zaragoza
  toledo:
    label: Toledo
    target: a Toledo
    english: to Toledo
  segovia:
    label: Segovia
    target: a Segovia
    english: to Segovia
  salamanca:
    label: Salamanca
    target: a Salamanca
    english: to Salamanca
  santiago_de_compostela:
    label: Santiago de Compostela
    target: a Santiago de Compostela
    english: to Santiago de Compostela
  alicante:
    label: Alicante
    target: a Alicante
    english: to Alicante
  cadiz:
    label: Cádiz
    target: a Cádiz
    english: to Cádiz
  jerez:
    label: Jerez
    target: a Jerez
    english: to Jerez
  girona:
    label: Girona
    target: a Girona
    english: to Girona
  logrono:
    label: Logroño
    target: a Logroño
    english: to Logroño
  avila:
    label: Ávila
    target: a Ávila
    english: to Ávila
  burgos:
    label: Burgos
    target: a Burgos
    english: to Burgos
  leon:
    label: León
    target: a León
    english: to León
  valladolid:
    label: Valladolid
    target: a Valladolid
    english: to Valladolid
  oviedo:
    label: Oviedo
    target: a Oviedo
    english: to Oviedo
  gijon:
    label: Gijón
    target: a Gijón
    english: to Gijón
  santander:
    label: Santander
    target: a Santander
    english: to Santander
  pamplona:
    label: Pamplona
    target: a Pamplona
    english: to Pamplona
  vitoria:
    label: Vitoria
    target: a Vitoria
    english: to Vitoria
  vigo:
    label: Vigo
    target: a Vigo
    english: to Vigo
  a_coruna:
    label: A Coruña
    target: a A Coruña
    english: to A Coruña
  ourense:
    label: Ourense
    target: a Ourense
    english: to Ourense
  tarragona:
    label: Tarragona
    target: a Tarragona
    english: to Tarragona
  figueres:
    label: Figueres
    target: a Figueres
    english: to Figueres
  sitges:
    label: Sitges
    target: a Sitges
    english: to Sitges
  murcia:
    label: Murcia
    target: a Murcia
    english: to Murcia
  cartagena:
    label: Cartagena
    target: a Cartagena
    english: to Cartagena
  almeria:
    label: Almería
    target: a Almería
    english: to Almería
  ronda:
    label: Ronda
    target: a Ronda
    english: to Ronda
  huelva:
    label: Huelva
    target: a Huelva
    english: to Huelva
  merida:
    label: Mérida
    target: a Mérida
    english: to Mérida
  caceres:
    label: Cáceres
    target: a Cáceres
    english: to Cáceres
  cuenca:
    label: Cuenca
    target: a Cuenca
    english: to Cuenca
  aranjuez:
    label: Aranjuez
    target: a Aranjuez
    english: to Aranjuez
  algeciras:
    label: Algeciras
    target: a Algeciras
    english: to Algeciras
  benidorm:
    label: Benidorm
    target: a Benidorm
    english: to Benidorm
  soller:
    label: Sóller
    target: a Sóller
    english: to Sóller
