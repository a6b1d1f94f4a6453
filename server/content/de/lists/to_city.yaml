label: To
picker: choice
default: berlin
typed:
  target: nach {text}
  english: to {text}
items:
  berlin:
    label: Berlin
    target: nach Berlin
    english: to Berlin
  hamburg:
    label: Hamburg
    target: nach Hamburg
    english: to Hamburg
  munich:
    label: Munich
    target: nach München
    english: to Munich
  cologne:
    label: Cologne
    target: nach Köln
    english: to Cologne
  frankfurt:
    label: Frankfurt
    target: nach Frankfurt
    english: to Frankfurt
  stuttgart:
    label: Stuttgart
    target: nach Stuttgart
    english: to Stuttgart
  dusseldorf:
    label: Düsseldorf
    target: nach Düsseldorf
    english: to Düsseldorf
  leipzig:
    label: Leipzig
    target: nach Leipzig
    english: to Leipzig
  dresden:
    label: Dresden
    target: nach Dresden
    english: to Dresden
  nuremberg:
    label: Nuremberg
    target: nach Nürnberg
    english: to Nuremberg
  bremen:
    label: Bremen
    target: nach Bremen
    english: to Bremen
  hanover:
    label: Hanover
    target: nach Hannover
    english: to Hanover
  heidelberg:
    label: Heidelberg
    target: nach Heidelberg
    english: to Heidelberg
  baden_baden:
    label: Baden-Baden
    target: nach Baden-Baden
    english: to Baden-Baden
  fussen:
    label: Füssen
    target: nach Füssen
    english: to Füssen
  freiburg:
    label: Freiburg
    target: nach Freiburg
    english: to Freiburg
  bonn:
    label: Bonn
    target: nach Bonn
    english: to Bonn
  mannheim:
    label: Mannheim
    target: nach Mannheim
    english: to Mannheim
  potsdam:
    label: Potsdam
    target: nach Potsdam
    english: to Potsdam
  lubeck:
    label: Lübeck
    target: nach Lübeck
    english: to Lübeck
  augsburg:
    label: Augsburg
    target: nach Augsburg
    english: to Augsburg
  regensburg:
    label: Regensburg
    target: nach Regensburg
    english: to Regensburg
  wurzburg:
    label: Würzburg
    target: nach Würzburg
    english: to Würzburg
  koblenz:
    label: Koblenz
    target: nach Koblenz
    english: to Koblenz
  trier:
    label: Trier
    target: nach Trier
    english: to Trier
  aachen:
    label: Aachen
    target: nach Aachen
    english: to Aachen
  konstanz:
    label: Konstanz
    target: nach Konstanz
    english: to Konstanz
  vienna:
    label: Vienna
    target: nach Wien
    english: to Vienna
  salzburg:
    label: Salzburg
    target: nach Salzburg
    english: to Salzburg
  innsbruck:
    label: Innsbruck
    target: nach Innsbruck
    english: to Innsbruck
  graz:
    label: Graz
    target: nach Graz
    english: to Graz
  linz:
    label: Linz
    target: nach Linz
    english: to Linz
  klagenfurt:
    label: Klagenfurt
    target: nach Klagenfurt
    english: to Klagenfurt
  bregenz:
    label: Bregenz
    target: nach Bregenz
    english: to Bregenz
  zurich:
    label: Zurich
    target: nach Zürich
    english: to Zurich
  bern:
    label: Bern
    target: nach Bern
    english: to Bern
  basel:
    label: Basel
    target: nach Basel
    english: to Basel
  lucerne:
    label: Lucerne
    target: nach Luzern
    english: to Lucerne
  geneva:
    label: Geneva
    target: nach Genf
    english: to Geneva
  interlaken:
    label: Interlaken
    target: nach Interlaken
    english: to Interlaken
  zermatt:
    label: Zermatt
    target: nach Zermatt
    english: to Zermatt
  chur:
    label: Chur
    target: nach Chur
    english: to Chur
  prague:
    label: Prague
    target: nach Prag
    english: to Prague
  paris:
    label: Paris
    target: nach Paris
    english: to Paris
  amsterdam:
    label: Amsterdam
    target: nach Amsterdam
    english: to Amsterdam
  milan:
    label: Milan
    target: nach Mailand
    english: to Milan
  budapest:
    label: Budapest
    target: nach Budapest
    english: to Budapest
  airport:
    label: Airport
    target: zum Flughafen
    english: to the airport
  main_station:
    label: Main station
    target: zum Hauptbahnhof
    english: to the main station
