Doors and buildings:
  eingang:
    target: Eingang
    english: Entrance
  ausgang:
    target: Ausgang
    english: Exit
  notausgang:
    target: Notausgang
    english: Emergency exit
  druecken:
    target: Drücken
    english: Push
  ziehen:
    target: Ziehen
    english: Pull
  stossen:
    target: Stossen
    english: Push
    description: The Swiss word on doors.
  kein_zutritt:
    target: Kein Zutritt
    english: No entry
  nur_fuer_personal:
    target: Nur für Personal
    english: Staff only
  bitte_klingeln:
    target: Bitte klingeln
    english: Please ring
  aufzug:
    target: Aufzug
    english: Lift
  erdgeschoss:
    target: Erdgeschoss
    english: Ground floor
    description: Shown as E or EG in lifts.
  untergeschoss:
    target: Untergeschoss
    english: Basement
    description: Shown as U or UG in lifts.
  obergeschoss:
    target: Obergeschoss
    english: Upper floor
    description: Shown as OG.
  damen:
    target: Damen
    english: Women
    description: Toilets may show only a D.
  herren:
    target: Herren
    english: Men
    description: Toilets may show only an H.
  besetzt:
    target: Besetzt
    english: Occupied
  frei:
    target: Frei
    english: Vacant
  barrierefrei:
    target: Barrierefrei
    english: Step-free and accessible
  wickelraum:
    target: Wickelraum
    english: Baby changing room
  garderobe:
    target: Garderobe
    english: Cloakroom
  zimmer_frei:
    target: Zimmer frei
    english: Vacancies
  belegt:
    target: Belegt
    english: No vacancies
  rauchen_verboten:
    target: Rauchen verboten
    english: No smoking
  textilfrei:
    target: Textilfrei
    english: Nude area
    description: Swimwear is not allowed, but bring a towel.
  kurtaxe:
    target: Kurtaxe
    english: Tourist tax
    description: Charged per person per night, often on top of the room price.
  ortstaxe:
    target: Ortstaxe
    english: Tourist tax
    description: The usual name in Austria.
  bitte_nicht_stoeren:
    target: Bitte nicht stören
    english: Do not disturb
Shops and opening hours:
  geoeffnet:
    target: Geöffnet
    english: Open
  geschlossen:
    target: Geschlossen
    english: Closed
  oeffnungszeiten:
    target: Öffnungszeiten
    english: Opening hours
  ruhetag:
    target: Ruhetag
    english: Weekly closing day
  betriebsferien:
    target: Betriebsferien
    english: Closed for holidays
  mittagspause:
    target: Mittagspause
    english: Closed for lunch
  werktags:
    target: Werktags
    english: On working days
    description: This normally includes Saturday.
  feiertag:
    target: Feiertag
    english: Public holiday
  geschlossene_gesellschaft:
    target: Geschlossene Gesellschaft
    english: Private function
  warme_kueche:
    target: Warme Küche
    english: Hot food served
    description: The times beside it say when.
  selbstbedienung:
    target: Selbstbedienung
    english: Self-service
  stammtisch:
    target: Stammtisch
    english: Regulars’ table
    description: Sit here only if invited.
  reserviert:
    target: Reserviert
    english: Reserved
  kasse:
    target: Kasse
    english: Till or ticket desk
  kassa:
    target: Kassa
    english: Till or ticket desk
    description: The Austrian word.
  nur_barzahlung:
    target: Nur Barzahlung
    english: Cash only
  keine_kartenzahlung:
    target: Keine Kartenzahlung
    english: No card payments
  angebot:
    target: Angebot
    english: Special offer
  aktion:
    target: Aktion
    english: Special offer
    description: Common in Austria and Switzerland.
  ausverkauft:
    target: Ausverkauft
    english: Sold out
  ermaessigt:
    target: Ermäßigt
    english: Reduced rate
    description: Have proof ready.
  eintritt_frei:
    target: Eintritt frei
    english: Free entry
  pfand:
    target: Pfand
    english: Deposit
    description: Return the bottle or cup to get it back.
  depot:
    target: Depot
    english: Deposit
    description: The Swiss word for a refundable charge.
  trafik:
    target: Trafik
    english: Tobacconist
    description: In Austria it often sells tickets too.
  ausgsteckt:
    target: Ausgsteckt
    english: Wine tavern open
    description: An Austrian Heuriger shows this with a bunch of pine twigs.
Stations and airports:
  abfahrt:
    target: Abfahrt
    english: Departures
  ankunft:
    target: Ankunft
    english: Arrivals
  abflug:
    target: Abflug
    english: Flight departures
  gleis:
    target: Gleis
    english: Platform
  bahnsteig:
    target: Bahnsteig
    english: Platform
  perron:
    target: Perron
    english: Platform
    description: The Swiss word.
  hauptbahnhof:
    target: Hauptbahnhof
    english: Main station
    description: Shortened to Hbf, or HB in Zurich.
  reisezentrum:
    target: Reisezentrum
    english: Ticket office
  fahrkarten:
    target: Fahrkarten
    english: Tickets
  billette:
    target: Billette
    english: Tickets
    description: The Swiss word.
  bitte_entwerten:
    target: Bitte entwerten
    english: Please validate
    description: Stamp your ticket before travelling.
  selbstkontrolle:
    target: Selbstkontrolle
    english: No ticket sales on board
    description: In Switzerland, buy before boarding or face a penalty.
  verspaetung:
    target: Verspätung
    english: Delay
  faellt_aus:
    target: Fällt aus
    english: Cancelled
  gleiswechsel:
    target: Gleiswechsel
    english: Platform change
  ersatzverkehr:
    target: Ersatzverkehr
    english: Replacement bus
  nicht_einsteigen:
    target: Nicht einsteigen
    english: Do not board
  halt_auf_verlangen:
    target: Halt auf Verlangen
    english: Request stop
    description: Press the button in good time.
  wagen_haelt:
    target: Wagen hält
    english: Stopping
  ruhebereich:
    target: Ruhebereich
    english: Quiet zone
  schliessfaecher:
    target: Schließfächer
    english: Lockers
  fundbuero:
    target: Fundbüro
    english: Lost property
  gepaeckausgabe:
    target: Gepäckausgabe
    english: Baggage reclaim
  zoll:
    target: Zoll
    english: Customs
  notbremse:
    target: Notbremse
    english: Emergency brake
  haltestelle:
    target: Haltestelle
    english: Bus or tram stop
  schienenersatzverkehr:
    target: Schienenersatzverkehr
    english: Rail replacement bus
    description: Often shortened to SEV. The bus usually leaves from outside the station.
  geaenderte_wagenreihung:
    target: Geänderte Wagenreihung
    english: Changed carriage order
    description: Check the platform display to see where your carriage will stop.
  umgekehrte_wagenreihung:
    target: Umgekehrte Wagenreihung
    english: Carriages in reverse order
  zug_wird_geteilt:
    target: Zug wird geteilt
    english: Train divides
    description: The parts go to different places, so check that you are in the right one.
  gepaeckaufbewahrung:
    target: Gepäckaufbewahrung
    english: Left luggage
Roads:
  einbahnstrasse:
    target: Einbahnstraße
    english: One-way street
  einbahn:
    target: Einbahn
    english: One-way street
    description: The Austrian sign.
  umleitung:
    target: Umleitung
    english: Diversion
  ausfahrt:
    target: Ausfahrt
    english: Exit for vehicles
  einfahrt_freihalten:
    target: Einfahrt freihalten
    english: Keep entrance clear
  anlieger_frei:
    target: Anlieger frei
    english: Access only
    description: Enter only if you have business in the street.
  zubringerdienst_gestattet:
    target: Zubringerdienst gestattet
    english: Access only
    description: The Swiss sign for residents, their visitors and deliveries.
  baustelle:
    target: Baustelle
    english: Roadworks
  stau:
    target: Stau
    english: Traffic jam
  rettungsgasse:
    target: Rettungsgasse
    english: Emergency corridor
    description: Leave a gap between the leftmost lane and the next.
  umweltzone:
    target: Umweltzone
    english: Low-emission zone
    description: In Germany you need a green sticker.
  vignettenpflicht:
    target: Vignettenpflicht
    english: Vignette required
    description: Buy one before joining an Austrian or Swiss motorway.
  maut:
    target: Maut
    english: Toll
  kurzparkzone:
    target: Kurzparkzone
    english: Short-stay parking zone
    description: In Austria you need a ticket or a parking disc.
  blaue_zone:
    target: Blaue Zone
    english: Blue parking zone
    description: In Switzerland, set a parking disc and observe the time limit.
  mit_parkschein:
    target: Mit Parkschein
    english: With a parking ticket
    description: Pay at the machine and display it.
  parkverbot:
    target: Parkverbot
    english: No parking
  feuerwehrzufahrt:
    target: Feuerwehrzufahrt
    english: Fire brigade access
    description: Cars left here are towed away.
  fussgaengerzone:
    target: Fußgängerzone
    english: Pedestrian zone
  radfahrer_frei:
    target: Radfahrer frei
    english: Cyclists allowed
    description: It does not mean that the way is clear of bicycles.
  bei_naesse:
    target: Bei Nässe
    english: When wet
    description: The limit above applies on a wet road.
  glaette:
    target: Glätte
    english: Slippery or icy road
  wildwechsel:
    target: Wildwechsel
    english: Wild animals crossing
  kettenpflicht:
    target: Kettenpflicht
    english: Snow chains required
  bleifrei:
    target: Bleifrei
    english: Unleaded petrol
  raststaette:
    target: Raststätte
    english: Motorway services
Warnings and outdoors:
  achtung:
    target: Achtung
    english: Attention
  vorsicht_stufe:
    target: Vorsicht Stufe
    english: Mind the step
  lebensgefahr:
    target: Lebensgefahr
    english: Danger of death
  betreten_verboten:
    target: Betreten verboten
    english: Keep out
  gesperrt:
    target: Gesperrt
    english: Closed off
  auf_eigene_gefahr:
    target: Auf eigene Gefahr
    english: At your own risk
  trinkwasser:
    target: Trinkwasser
    english: Drinking water
  kein_trinkwasser:
    target: Kein Trinkwasser
    english: Not drinking water
  baden_verboten:
    target: Baden verboten
    english: No swimming
  lawinengefahr:
    target: Lawinengefahr
    english: Avalanche danger
    description: Do not go past the sign.
  steinschlag:
    target: Steinschlag
    english: Falling rocks
  nur_fuer_geuebte:
    target: Nur für Geübte
    english: Experienced walkers only
  naturschutzgebiet:
    target: Naturschutzgebiet
    english: Nature reserve
    description: Keep to the paths.
  hunde_an_die_leine:
    target: Hunde an die Leine
    english: Dogs on a lead
  fkk:
    target: FKK
    english: Nudist area
  notruf:
    target: Notruf
    english: Emergency call
  notaufnahme:
    target: Notaufnahme
    english: Emergency department
  spital:
    target: Spital
    english: Hospital
    description: The Austrian and Swiss word.
  sammelplatz:
    target: Sammelplatz
    english: Assembly point
Machines and bins:
  ausser_betrieb:
    target: Außer Betrieb
    english: Out of order
  defekt:
    target: Defekt
    english: Broken
  karte_einfuehren:
    target: Karte einführen
    english: Insert card
  geheimzahl:
    target: Geheimzahl
    english: PIN
  bestaetigen:
    target: Bestätigen
    english: Confirm
  abbruch:
    target: Abbruch
    english: Cancel
  passend_zahlen:
    target: Passend zahlen
    english: Exact money only
  restmuell:
    target: Restmüll
    english: General waste
  biomuell:
    target: Biomüll
    english: Food and garden waste
  altpapier:
    target: Altpapier
    english: Waste paper
  altglas:
    target: Altglas
    english: Glass recycling
  kehricht:
    target: Kehricht
    english: General waste
    description: The Swiss word; official bags are often required.
Labels:
  zutaten:
    target: Zutaten
    english: Ingredients
  kann_spuren_enthalten:
    target: Kann Spuren enthalten
    english: May contain traces
    description: The allergens are named with it.
  mindestens_haltbar_bis:
    target: Mindestens haltbar bis
    english: Best before
  zu_verbrauchen_bis:
    target: Zu verbrauchen bis
    english: Use by
    description: Do not eat it after this date.
  kuehl_lagern:
    target: Kühl lagern
    english: Keep cool
  rohmilch:
    target: Rohmilch
    english: Unpasteurised milk
  ohne_kohlensaeure:
    target: Ohne Kohlensäure
    english: Still
  alkoholfrei:
    target: Alkoholfrei
    english: Alcohol-free
    description: It may still contain up to half a per cent.
  verschreibungspflichtig:
    target: Verschreibungspflichtig
    english: Prescription only
  packungsbeilage:
    target: Packungsbeilage
    english: Patient leaflet
  nebenwirkungen:
    target: Nebenwirkungen
    english: Side effects
  vor_dem_essen:
    target: Vor dem Essen
    english: Before food
  nach_dem_essen:
    target: Nach dem Essen
    english: After food
  nuechtern_einnehmen:
    target: Nüchtern einnehmen
    english: Take on an empty stomach
  zur_aeusserlichen_anwendung:
    target: Zur äußerlichen Anwendung
    english: For external use
  unzerkaut_schlucken:
    target: Unzerkaut schlucken
    english: Swallow whole
  verwendbar_bis:
    target: Verwendbar bis
    english: Expiry date
