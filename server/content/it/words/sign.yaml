Doors and buildings:
  entrata:
    target: entrata
    english: entrance
  ingresso:
    target: ingresso
    english: way in
  uscita:
    target: uscita
    english: exit
  uscita_di_sicurezza:
    target: uscita di sicurezza
    english: emergency exit
  spingere:
    target: spingere
    english: push
  tirare:
    target: tirare
    english: pull
  vietato_l_ingresso:
    target: vietato l’ingresso
    english: no entry
  ingresso_libero:
    target: ingresso libero
    english: free entry
    description: On a shop, it means that you are welcome to browse.
  riservato_al_personale:
    target: riservato al personale
    english: staff only
  proprieta_privata:
    target: proprietà privata
    english: private property
  suonare_il_campanello:
    target: suonare il campanello
    english: ring the bell
  ascensore:
    target: ascensore
    english: lift
  scale:
    target: scale
    english: stairs
  piano_terra:
    target: piano terra
    english: ground floor
    description: The lift button is T or 0.
  servizi_igienici:
    target: servizi igienici
    english: toilets
  signore:
    target: signore
    english: ladies
    description: Ends in e. The men’s door ends in i.
  signori:
    target: signori
    english: gentlemen
    description: Ends in i. The women’s door ends in e.
  donne:
    target: donne
    english: women
  uomini:
    target: uomini
    english: men
  libero:
    target: libero
    english: vacant
  occupato:
    target: occupato
    english: occupied
  calda:
    target: calda
    english: hot
    description: A tap marked C is hot, not cold.
  fredda:
    target: fredda
    english: cold
    description: A tap marked F is cold.
  guardaroba:
    target: guardaroba
    english: cloakroom
  imposta_di_soggiorno:
    target: imposta di soggiorno
    english: tourist tax
    description: A local charge per person per night, often paid on top of the room price. Also called “tassa di soggiorno”.
  non_disturbare:
    target: non disturbare
    english: do not disturb
Hours and shops:
  aperto:
    target: aperto
    english: open
  chiuso:
    target: chiuso
    english: closed
  chiuso_per_ferie:
    target: chiuso per ferie
    english: closed for holidays
  chiuso_per_restauro:
    target: chiuso per restauro
    english: closed for restoration
  giorno_di_riposo:
    target: giorno di riposo
    english: weekly closing day
  orario_continuato:
    target: orario continuato
    english: open through lunchtime
  feriali:
    target: feriali
    english: working days
    description: Usually Monday to Saturday. It does not mean holidays.
  festivi:
    target: festivi
    english: Sundays and public holidays
  torno_subito:
    target: torno subito
    english: back soon
  cassa:
    target: cassa
    english: till
  saldi:
    target: saldi
    english: sale
  sconto:
    target: sconto
    english: discount
  esaurito:
    target: esaurito
    english: sold out
  completo:
    target: completo
    english: full
  solo_contanti:
    target: solo contanti
    english: cash only
  munirsi_di_scontrino:
    target: munirsi di scontrino
    english: pay first
    description: Pay at the till, then show the receipt at the counter.
  non_toccare:
    target: non toccare
    english: do not touch
  camerini:
    target: camerini
    english: fitting rooms
  tabacchi:
    countryCodes: [IT]
    target: tabacchi
    english: tobacconist
    description: Also sells stamps and bus tickets.
  intero:
    target: intero
    english: full price
  ridotto:
    target: ridotto
    english: reduced price
  affittasi:
    target: affittasi
    english: to let
Stations and airports:
  partenze:
    target: partenze
    english: departures
  arrivi:
    target: arrivi
    english: arrivals
  binario:
    target: binario
    english: platform
  ai_treni:
    target: ai treni
    english: to the trains
  biglietteria:
    target: biglietteria
    english: ticket office
  ritardo:
    target: ritardo
    english: delay
  soppresso:
    target: soppresso
    english: cancelled
  in_orario:
    target: in orario
    english: on time
  coincidenza:
    target: coincidenza
    english: connection
  sciopero:
    target: sciopero
    english: strike
  carrozza:
    target: carrozza
    english: coach
  sottopassaggio:
    target: sottopassaggio
    english: subway
    description: Use it to reach the other platforms.
  vietato_attraversare_i_binari:
    target: vietato attraversare i binari
    english: do not cross the tracks
  non_oltrepassare_la_linea_gialla:
    target: non oltrepassare la linea gialla
    english: stay behind the yellow line
  convalidare_il_biglietto:
    target: convalidare il biglietto
    english: validate your ticket
    description: Stamp or tap it before you travel, or you may be fined.
  deposito_bagagli:
    target: deposito bagagli
    english: left luggage
  oggetti_smarriti:
    target: oggetti smarriti
    english: lost property
  fermata:
    target: fermata
    english: stop
  fermata_a_richiesta:
    target: fermata a richiesta
    english: request stop
    description: Signal to the driver or press the button.
  fermata_prenotata:
    target: fermata prenotata
    english: stop requested
  capolinea:
    target: capolinea
    english: terminus
  salita:
    target: salita
    english: get on here
    description: On a road or path, it means a climb.
  discesa:
    target: discesa
    english: get off here
    description: On a road or path, it means a descent.
  imbarco:
    target: imbarco
    english: boarding
  ritiro_bagagli:
    target: ritiro bagagli
    english: baggage reclaim
  controllo_passaporti:
    target: controllo passaporti
    english: passport control
  dogana:
    target: dogana
    english: customs
  autobus_sostitutivo:
    target: autobus sostitutivo
    english: replacement bus
    description: A bus runs instead of the train. It usually leaves from outside the station.
  composizione_del_treno:
    target: composizione del treno
    english: order of the carriages
    description: The display shows where along the platform each carriage stops.
  composizione_invertita:
    target: composizione invertita
    english: carriages in reverse order
    description: Check the platform displays for where your carriage will stop.
  in_testa:
    target: in testa
    english: at the front of the train
  in_coda:
    target: in coda
    english: at the rear of the train
  variazione_di_binario:
    target: variazione di binario
    english: platform change
    description: Check the departures board for the new platform.
  armadietti:
    target: armadietti
    english: lockers
Roads:
  zona_a_traffico_limitato:
    countryCodes: [IT]
    target: zona a traffico limitato
    english: restricted traffic zone
    description: Do not drive in without a permit. Cameras issue fines.
  varco_attivo:
    countryCodes: [IT]
    target: varco attivo
    english: restriction in force
    description: 'The camera is on: do not drive in without a permit.'
  varco_non_attivo:
    countryCodes: [IT]
    target: varco non attivo
    english: restriction not in force
    description: You may drive into the zone at the moment.
  area_pedonale:
    target: area pedonale
    english: pedestrian area
  senso_unico:
    target: senso unico
    english: one way
  divieto_di_accesso:
    target: divieto di accesso
    english: no entry for vehicles
  divieto_di_sosta:
    target: divieto di sosta
    english: no parking
  passo_carrabile:
    target: passo carrabile
    english: driveway in use
    description: Do not park here, or you may be towed.
  rimozione_forzata:
    target: rimozione forzata
    english: tow-away zone
  parcheggio_a_pagamento:
    target: parcheggio a pagamento
    english: pay to park
  disco_orario:
    target: disco orario
    english: parking disc
    description: Set the disc to your arrival time and display it.
  eccetto_residenti:
    target: eccetto residenti
    english: except residents
  dare_la_precedenza:
    target: dare la precedenza
    english: give way
  rallentare:
    target: rallentare
    english: slow down
  deviazione:
    target: deviazione
    english: diversion
  lavori_in_corso:
    target: lavori in corso
    english: roadworks
  strada_senza_uscita:
    target: strada senza uscita
    english: no through road
  tutte_le_direzioni:
    target: tutte le direzioni
    english: all routes
  autostrada:
    target: autostrada
    english: motorway
    description: Its signs are green.
  tangenziale:
    target: tangenziale
    english: ring road
  pedaggio:
    target: pedaggio
    english: toll
  telepass:
    countryCodes: [IT]
    target: Telepass
    english: electronic toll lane
    description: Only for cars with the device.
  area_di_servizio:
    target: area di servizio
    english: services
  servito:
    countryCodes: [IT]
    target: servito
    english: attended pump
    description: Fuel costs more here than at self-service.
  fai_da_te:
    target: fai da te
    english: self-service
  senza_piombo:
    target: senza piombo
    english: unleaded petrol
  gasolio:
    target: gasolio
    english: diesel
    description: It does not mean gasoline.
  controllo_elettronico_della_velocita:
    target: controllo elettronico della velocità
    english: speed camera
  obbligo_di_catene:
    target: obbligo di catene
    english: snow chains required
  caduta_massi:
    target: caduta massi
    english: falling rocks
  galleria:
    target: galleria
    english: tunnel
  coda:
    target: coda
    english: queue of traffic
Machines:
  fuori_servizio:
    target: fuori servizio
    english: out of service
  guasto:
    target: guasto
    english: out of order
  inserire_la_carta:
    target: inserire la carta
    english: insert your card
  avvicinare_la_carta:
    target: avvicinare la carta
    english: tap your card
  digitare_il_codice:
    target: digitare il codice
    english: enter your PIN
  ritirare_la_carta:
    target: ritirare la carta
    english: take your card
  attendere:
    target: attendere
    english: please wait
  annulla:
    target: annulla
    english: cancel
  conferma:
    target: conferma
    english: confirm
  prelievo:
    target: prelievo
    english: withdrawal
  importo:
    target: importo
    english: amount
  non_da_resto:
    target: non dà resto
    english: no change given
  transazione_negata:
    target: transazione negata
    english: payment declined
  premere:
    target: premere
    english: press
  acceso:
    target: acceso
    english: on
  spento:
    target: spento
    english: off
Warnings:
  pericolo:
    target: pericolo
    english: danger
  attenzione:
    target: attenzione
    english: caution
  vietato_fumare:
    target: vietato fumare
    english: no smoking
  vietato_fotografare:
    target: vietato fotografare
    english: no photography
  divieto_di_balneazione:
    target: divieto di balneazione
    english: no swimming
  acqua_potabile:
    target: acqua potabile
    english: drinking water
  acqua_non_potabile:
    target: acqua non potabile
    english: not drinking water
  pavimento_bagnato:
    target: pavimento bagnato
    english: wet floor
  attenti_al_cane:
    target: attenti al cane
    english: beware of the dog
  pericolo_di_valanghe:
    target: pericolo di valanghe
    english: avalanche danger
  alta_tensione:
    target: alta tensione
    english: high voltage
  estintore:
    target: estintore
    english: fire extinguisher
  punto_di_raccolta:
    target: punto di raccolta
    english: assembly point
  pronto_soccorso:
    target: pronto soccorso
    english: emergency department
  farmacia_di_turno:
    target: farmacia di turno
    english: duty pharmacy
    description: Open when the others are closed.
  defibrillatore:
    target: defibrillatore
    english: defibrillator
Labels:
  da_consumarsi_entro:
    target: da consumarsi entro
    english: use by
  da_consumarsi_preferibilmente_entro:
    target: da consumarsi preferibilmente entro
    english: best before
  scadenza:
    target: scadenza
    english: expiry date
  conservare_in_frigorifero:
    target: conservare in frigorifero
    english: keep refrigerated
  puo_contenere_tracce_di:
    target: può contenere tracce di
    english: may contain traces of
  senza_glutine:
    target: senza glutine
    english: gluten-free
  senza_lattosio:
    target: senza lattosio
    english: lactose-free
    description: It may still contain milk protein.
  senza_zuccheri_aggiunti:
    target: senza zuccheri aggiunti
    english: no added sugar
  latte_crudo:
    target: latte crudo
    english: raw milk
    description: Not pasteurised.
  biologico:
    target: biologico
    english: organic
  compresse:
    target: compresse
    english: tablets
  supposte:
    target: supposte
    english: suppositories
    description: Not to be swallowed.
  uso_esterno:
    target: uso esterno
    english: external use only
    description: Not to be swallowed.
  a_digiuno:
    target: a digiuno
    english: on an empty stomach
  dopo_i_pasti:
    target: dopo i pasti
    english: after meals
  agitare_prima_dell_uso:
    target: agitare prima dell’uso
    english: shake before use
  tenere_fuori_dalla_portata_dei_bambini:
    target: tenere fuori dalla portata dei bambini
    english: keep out of the reach of children
Rubbish:
  raccolta_differenziata:
    target: raccolta differenziata
    english: sorted waste
  umido:
    target: umido
    english: food waste
  carta_e_cartone:
    target: carta e cartone
    english: paper and cardboard
  vetro:
    target: vetro
    english: glass
  plastica:
    target: plastica
    english: plastic
  indifferenziato:
    target: indifferenziato
    english: general waste
