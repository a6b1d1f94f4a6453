label: Station
picker: choice
default: leiden
typed:
  target: in {text}
  english: at {text}
items:
  airport:
    label: Airport
    target: op de luchthaven
    english: at the airport
  amsterdam:
    label: Amsterdam
    target: in Amsterdam
    english: at Amsterdam
  rotterdam:
    label: Rotterdam
    target: in Rotterdam
    english: at Rotterdam
  the_hague:
    label: The Hague
    target: in Den Haag
    english: at The Hague
  utrecht:
    label: Utrecht
    target: in Utrecht
    english: at Utrecht
  schiphol:
    label: Schiphol
    target: op Schiphol
    english: at Schiphol
  haarlem:
    label: Haarlem
    target: in Haarlem
    english: at Haarlem
  leiden:
    label: Leiden
    target: in Leiden
    english: at Leiden
  delft:
    label: Delft
    target: in Delft
    english: at Delft
  groningen:
    label: Groningen
    target: in Groningen
    english: at Groningen
  maastricht:
    label: Maastricht
    target: in Maastricht
    english: at Maastricht
  eindhoven:
    label: Eindhoven
    target: in Eindhoven
    english: at Eindhoven
  arnhem:
    label: Arnhem
    target: in Arnhem
    english: at Arnhem
  nijmegen:
    label: Nijmegen
    target: in Nijmegen
    english: at Nijmegen
  breda:
    label: Breda
    target: in Breda
    english: at Breda
  tilburg:
    label: Tilburg
    target: in Tilburg
    english: at Tilburg
  den_bosch:
    label: Den Bosch
    target: in Den Bosch
    english: at Den Bosch
  zwolle:
    label: Zwolle
    target: in Zwolle
    english: at Zwolle
  amersfoort:
    label: Amersfoort
    target: in Amersfoort
    english: at Amersfoort
  alkmaar:
    label: Alkmaar
    target: in Alkmaar
    english: at Alkmaar
  gouda:
    label: Gouda
    target: in Gouda
    english: at Gouda
  dordrecht:
    label: Dordrecht
    target: in Dordrecht
    english: at Dordrecht
  leeuwarden:
    label: Leeuwarden
    target: in Leeuwarden
    english: at Leeuwarden
  middelburg:
    label: Middelburg
    target: in Middelburg
    english: at Middelburg
  zandvoort:
    label: Zandvoort
    target: in Zandvoort
    english: at Zandvoort
  enschede:
    label: Enschede
    target: in Enschede
    english: at Enschede
  apeldoorn:
    label: Apeldoorn
    target: in Apeldoorn
    english: at Apeldoorn
  deventer:
    label: Deventer
    target: in Deventer
    english: at Deventer
  hoorn:
    label: Hoorn
    target: in Hoorn
    english: at Hoorn
  den_helder:
    label: Den Helder
    target: in Den Helder
    english: at Den Helder
  valkenburg:
    label: Valkenburg
    target: in Valkenburg
    english: at Valkenburg
  brussels:
    label: Brussels
    target: in Brussel
    english: at Brussels
  antwerp:
    label: Antwerp
    target: in Antwerpen
    english: at Antwerp
  ghent:
    label: Ghent
    target: in Gent
    english: at Ghent
  bruges:
    label: Bruges
    target: in Brugge
    english: at Bruges
  leuven:
    label: Leuven
    target: in Leuven
    english: at Leuven
  ostend:
    label: Ostend
    target: in Oostende
    english: at Ostend
  mechelen:
    label: Mechelen
    target: in Mechelen
    english: at Mechelen
  hasselt:
    label: Hasselt
    target: in Hasselt
    english: at Hasselt
  kortrijk:
    label: Kortrijk
    target: in Kortrijk
    english: at Kortrijk
  ypres:
    label: Ypres
    target: in Ieper
    english: at Ypres
  knokke:
    label: Knokke
    target: in Knokke
    english: at Knokke
  blankenberge:
    label: Blankenberge
    target: in Blankenberge
    english: at Blankenberge
  liege:
    label: Liège
    target: in Luik
    english: at Liège
  paris:
    label: Paris
    target: in Parijs
    english: at Paris
  london:
    label: London
    target: in Londen
    english: at London
  cologne:
    label: Cologne
    target: in Keulen
    english: at Cologne
