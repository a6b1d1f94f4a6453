note: >-
  Greet people before asking anything: “Buenos días” lasts until lunch at about two, then
  “Buenas tardes” until dark. These phrases use the polite “usted”, though many people will
  answer with the friendly “tú”. Spanish is understood everywhere, and a greeting in Catalan,
  Basque or Galician is warmly received where they are spoken.
sections:
  Greetings:
    hello:
      target: Hola.
      english: Hello.
      responses:
        - target: Hola, ¿qué tal?
          meaning: Hello, how are things?
        - target: Buenas, dígame.
          meaning: Hello, how can I help?
    good-morning:
      target: Buenos días.
      english: Good morning.
      responses:
        - target: Buenos días, ¿qué desea?
          meaning: Good morning, what would you like?
        - target: Hola, ahora le atiendo.
          meaning: Hello, I’ll be right with you.
    good-afternoon:
      target: Buenas tardes.
      english: Good afternoon.
      responses:
        - target: Buenas tardes, adelante.
          meaning: Good afternoon, come in.
        - target: Muy buenas.
          meaning: Hello there.
    good-evening-or-good:
      target: Buenas noches.
      english: Good evening, or good night.
      responses:
        - target: Buenas noches, pase.
          meaning: Good evening, come in.
        - target: Que descanse.
          meaning: Sleep well.
    goodbye-see:
      target: Adiós, hasta luego.
      english: Goodbye, see you.
      responses:
        - target: Hasta luego.
          meaning: See you.
        - target: Que vaya bien.
          meaning: All the best.
    how:
      target: ¿Cómo está?
      english: How are you?
      responses:
        - target: Bien, ¿y usted?
          meaning: Fine, and you?
        - target: Tirando.
          meaning: Getting by.
    pleased-meet-what-name:
      target: Mucho gusto, ¿cómo se llama?
      english: Pleased to meet you. What’s your name?
      responses:
        - target: Carmen, ¿y usted?
          meaning: Carmen, and yours?
        - target: Me llamo Luis, encantado.
          meaning: I’m Luis, pleased to meet you.
    where:
      speakerRole: staff
      target: ¿De dónde es?
      english: Where are you from?
      responses:
        - target: Soy del Reino Unido.
          meaning: I’m from the United Kingdom.
        - target: Soy de Estados Unidos.
          meaning: I’m from the United States.
  Courtesy:
    thank-very-much:
      target: Muchas gracias.
      english: Thank you very much.
      responses:
        - target: De nada.
          meaning: You’re welcome.
        - target: A usted.
          meaning: Thank you, too.
    yes:
      target: Sí, por favor.
      english: Yes, please.
      responses:
        - target: Aquí tiene.
          meaning: Here you are.
        - target: Vale, un momento.
          meaning: OK, one moment.
    no-thank:
      target: No, gracias.
      english: No, thank you.
      responses:
        - target: Como quiera.
          meaning: As you like.
        - target: ¿Seguro?
          meaning: Are you sure?
    excuse-ask-something:
      target: Perdone, una pregunta.
      english: Excuse me, may I ask something?
      responses:
        - target: Sí, dígame.
          meaning: Yes, go ahead.
        - target: Lo siento, tengo prisa.
          meaning: Sorry, I’m in a hurry.
    very-sorry:
      target: Lo siento mucho.
      english: I’m very sorry.
      responses:
        - target: No pasa nada.
          meaning: It doesn’t matter.
        - target: No se preocupe.
          meaning: Don’t worry.
    get-past:
      target: ¿Me deja pasar?
      english: May I get past?
      responses:
        - target: Sí, perdone.
          meaning: Yes, sorry.
        - target: Espere, que me aparto.
          meaning: Wait, I’ll move over.
  Understanding:
    speak-english:
      target: ¿Habla inglés?
      english: Do you speak English?
      responses:
        - target: Un poco.
          meaning: A little.
        - target: No, espere, que llamo a alguien.
          meaning: No, wait, I’ll get someone.
    speak-very-little-spanish:
      target: Hablo muy poco español.
      english: I speak very little Spanish.
      responses:
        - target: Se le entiende bien.
          meaning: I can understand you fine.
        - target: Le hablo despacio.
          meaning: I’ll speak slowly.
    don-understand:
      target: No entiendo.
      english: I don’t understand.
      responses:
        - target: Se lo repito.
          meaning: I’ll say it again.
        - target: Venga, se lo enseño.
          meaning: Come, I’ll show you.
    slower:
      target: Más despacio, por favor.
      english: Slower, please.
      responses:
        - target: Perdón, hablo muy rápido.
          meaning: Sorry, I talk very fast.
        - target: ¿Así mejor?
          meaning: Is that better?
    say-again:
      target: ¿Puede repetirlo?
      english: Could you say that again?
      responses:
        - target: Claro, desde el principio.
          meaning: Of course, from the beginning.
        - target: Mejor se lo escribo.
          meaning: I’d better write it down.
    write-down:
      target: ¿Me lo escribe, por favor?
      english: Please write it down.
      responses:
        - target: ¿Tiene un papel?
          meaning: Do you have some paper?
        - target: Se lo pongo en el móvil.
          meaning: I’ll type it on your phone.
    what-mean:
      target: ¿Qué significa esto?
      english: What does this mean?
      responses:
        - target: Que está cerrado.
          meaning: That it’s closed.
        - target: No sé decirlo en inglés.
          meaning: I don’t know how to say it in English.
    say-spanish:
      target: ¿Me lo puede decir en castellano?
      english: Could you say it in Spanish?
      responses:
        - target: Sí, claro, perdone.
          meaning: Yes, of course, sorry.
        - target: Es el nombre del sitio, no cambia.
          meaning: It’s the name of the place, it stays the same.
  Getting by:
    where-toilets:
      target: ¿Dónde están los servicios?
      english: Where are the toilets?
      responses:
        - target: Al fondo a la derecha.
          meaning: At the back on the right.
        - target: Bajando la escalera.
          meaning: Down the stairs.
        - target: Son solo para clientes.
          meaning: They’re for customers only.
    how-much:
      target: ¿Cuánto cuesta?
      english: How much is it?
      responses:
        - target: Cinco euros.
          meaning: Five euros.
        - target: Es gratis.
          meaning: It’s free.
    i-d-like-this:
      target: Quería este, por favor.
      english: I’d like this one, please.
      responses:
        - target: ¿Este de aquí?
          meaning: This one here?
        - target: ¿Algo más?
          meaning: Anything else?
    just-looking:
      target: Solo estoy mirando.
      english: I’m just looking.
      responses:
        - target: Mire con calma.
          meaning: Take your time.
        - target: Si necesita algo, me dice.
          meaning: Tell me if you need anything.
    lost-show-map:
      target: Me he perdido, ¿me lo señala en el mapa?
      english: I’m lost. Could you show me on the map?
      responses:
        - target: Estamos aquí.
          meaning: We’re here.
        - target: No soy de aquí, lo siento.
          meaning: I’m not from here, sorry.
    walk:
      target: ¿Se puede ir andando?
      english: Can I walk there?
      responses:
        - target: Sí, todo recto y a la izquierda.
          meaning: Yes, straight on and then left.
        - target: Está lejos, coja el autobús.
          meaning: It’s a long way, take the bus.
    cash-machine-near-here:
      target: ¿Hay un cajero por aquí?
      english: Is there a cash machine near here?
      responses:
        - target: En la plaza.
          meaning: In the square.
        - target: Cerca, no.
          meaning: Not nearby.
    take-photo:
      target: ¿Nos hace una foto?
      english: Would you take a photo of us?
      responses:
        - target: Claro, júntense un poco.
          meaning: Of course, move closer together.
        - target: ¿Dónde hay que darle?
          meaning: Where do I press?
    hard-hearing-face-when:
      target: No oigo bien, ¿puede mirarme al hablar?
      english: I’m hard of hearing. Could you face me when you speak?
      responses:
        - target: Sí, ¿me entiende ahora?
          meaning: Yes, can you follow me now?
        - target: Si prefiere, lo escribo.
          meaning: I can write it if you prefer.
