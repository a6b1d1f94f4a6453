note: >-
  Call 112 free from any phone for an ambulance, the police or the fire brigade; say where you
  are first, and ask for English. The National Police are on 091 and the Guardia Civil on 062.
  A hospital’s emergency department is signed “Urgencias”, and insurers will want a police
  report, “una denuncia”, after a theft.
sections:
  Getting help:
    help:
      target: ¡Socorro!
      english: Help!
      responses:
        - target: ¿Qué pasa?
          meaning: What’s wrong?
        - target: ¡Ya voy!
          meaning: I’m coming!
    call-ambulance:
      target: ¡Llame a una ambulancia!
      english: Call an ambulance!
      responses:
        - target: Estoy llamando al uno, uno, dos.
          meaning: I’m calling 112.
        - target: Ya viene de camino.
          meaning: It’s on its way.
    call-police:
      target: ¡Llame a la policía!
      english: Call the police!
      responses:
        - target: Ahora mismo llamo.
          meaning: I’m calling right now.
        - target: Hay un agente allí.
          meaning: There’s an officer over there.
    fire-call-fire-brigade:
      target: ¡Fuego! ¡Llamen a los bomberos!
      english: Fire! Call the fire brigade!
      responses:
        - target: ¡Salgan por la escalera!
          meaning: Get out by the stairs!
        - target: ¿Queda alguien dentro?
          meaning: Is anyone still inside?
    emergency-need-someone-who:
      target: Es una emergencia, necesito a alguien que hable inglés.
      english: It’s an emergency. I need someone who speaks English.
      responses:
        - target: No cuelgue, le paso.
          meaning: Don’t hang up, I’m putting you through.
        - target: Primero dígame dónde está.
          meaning: First tell me where you are.
    where-exactly:
      speakerRole: staff
      target: ¿Dónde está exactamente?
      english: Where exactly are you?
      responses:
        - target: No lo sé, ¿puede localizar mi móvil?
          meaning: I don’t know. Can you locate my phone?
        - target: Le paso con alguien de aquí.
          meaning: I’ll hand you to someone local.
    been-accident:
      target: Ha habido un accidente.
      english: There’s been an accident.
      responses:
        - target: ¿Hay heridos?
          meaning: Is anyone hurt?
        - target: ¿En qué carretera y kilómetro?
          meaning: On which road, at which kilometre?
    someone-drowning:
      target: ¡Hay alguien ahogándose en el agua!
      english: Someone is drowning!
      responses:
        - target: ¡Aviso al socorrista!
          meaning: I’ll get the lifeguard!
        - target: ¿Dónde? ¡Señálelo!
          meaning: Where? Point to them!
  Medical:
    need-doctor-urgently:
      target: Necesito un médico urgentemente.
      english: I need a doctor urgently.
      responses:
        - target: ¿Puede andar?
          meaning: Can you walk?
        - target: Siéntese, voy a pedir ayuda.
          meaning: Sit down, I’ll get help.
    chest-pain-struggling-breathe:
      target: Me duele el pecho y me cuesta respirar.
      english: I have chest pain and I’m struggling to breathe.
      responses:
        - target: No se mueva, llamo a una ambulancia.
          meaning: Don’t move, I’m calling an ambulance.
        - target: ¿Desde cuándo?
          meaning: Since when?
    they-not-breathing-bring:
      target: No respira, ¡traigan un desfibrilador!
      english: They’re not breathing. Bring a defibrillator!
      responses:
        - target: ¡Voy a por él!
          meaning: I’ll get it!
        - target: Empiece el masaje cardíaco.
          meaning: Start chest compressions.
    they-conscious:
      speakerRole: staff
      target: ¿Está consciente?
      english: Are they conscious?
      responses:
        - target: Sí, me responde.
          meaning: Yes, they’re responding.
        - target: No responde, pero respira.
          meaning: They’re not responding, but they’re breathing.
        - target: No responde y no respira.
          meaning: They’re not responding and not breathing.
    severe-allergic-reaction-adrenaline:
      target: Es una reacción alérgica grave, hace falta adrenalina.
      english: It’s a severe allergic reaction. Adrenaline is needed.
      responses:
        - target: ¿Lleva un autoinyector?
          meaning: Is there an auto-injector?
        - target: Llamo a emergencias ya.
          meaning: I’m calling the emergency services now.
    think-stroke:
      target: Creo que es un ictus.
      english: I think it’s a stroke.
      responses:
        - target: ¿A qué hora ha empezado?
          meaning: What time did it start?
        - target: No le dé nada de beber.
          meaning: Don’t give them anything to drink.
    they-choking:
      target: Se está atragantando.
      english: They’re choking.
      responses:
        - target: ¿Puede toser?
          meaning: Can they cough?
        - target: Déjeme, sé qué hacer.
          meaning: Let me, I know what to do.
    they-bleeding-heavily:
      target: Está sangrando mucho.
      english: They’re bleeding heavily.
      responses:
        - target: Apriete fuerte la herida.
          meaning: Press hard on the wound.
        - target: Traigo el botiquín.
          meaning: I’ll get the first-aid kit.
    diabetes-need-sugar:
      target: Tengo diabetes y necesito azúcar.
      english: I have diabetes and need sugar.
      responses:
        - target: Tome este zumo.
          meaning: Drink this juice.
        - target: ¿Llamo a una ambulancia?
          meaning: Shall I call an ambulance?
    think-heatstroke:
      target: Creo que es un golpe de calor.
      english: I think it’s heatstroke.
      responses:
        - target: Hay que ponerle a la sombra y mojarle la piel.
          meaning: We need to get them into the shade and wet their skin.
        - target: Voy a llamar a emergencias.
          meaning: I’m going to call the emergency services.
    where-nearest-hospital-e:
      target: ¿Dónde está el hospital con urgencias más cercano?
      english: Where’s the nearest hospital with A&E?
      responses:
        - target: A diez minutos en taxi.
          meaning: Ten minutes by taxi.
        - target: Está lejos; llame al uno, uno, dos.
          meaning: It’s a long way; call 112.
    health-card-or-insurance:
      speakerRole: staff
      target: ¿Tiene tarjeta sanitaria o seguro?
      english: Do you have a health card or insurance?
      responses:
        - target: Tengo esta tarjeta sanitaria.
          meaning: I have this health card.
        - target: Tengo un seguro de viaje.
          meaning: I have travel insurance.
  Police and safety:
    wallet-phone-been-stolen:
      target: Me han robado la cartera y el móvil.
      english: My wallet and phone have been stolen.
      responses:
        - target: Bloquee las tarjetas cuanto antes.
          meaning: Block your cards as soon as you can.
        - target: ¿Le han hecho daño?
          meaning: Did they hurt you?
    want-report-crime:
      target: Quiero poner una denuncia.
      english: I want to report a crime.
      responses:
        - target: Tiene que ir a comisaría.
          meaning: You need to go to the police station.
        - target: ¿Necesita un intérprete?
          meaning: Do you need an interpreter?
    lost-passport:
      target: He perdido el pasaporte.
      english: I’ve lost my passport.
      responses:
        - target: Denúncielo y llame a su consulado.
          meaning: Report it and ring your consulate.
        - target: ¿Tiene una copia?
          meaning: Do you have a copy?
    find-child:
      target: No encuentro a mi hijo.
      english: I can’t find my son.
      responses:
        - target: ¿Cuántos años tiene y qué ropa lleva?
          meaning: How old is he, and what is he wearing?
        - target: Enséñeme una foto.
          meaning: Show me a photo.
    find-daughter:
      target: Mi hija se ha perdido.
      english: My daughter is lost.
      responses:
        - target: ¿Dónde la ha visto por última vez?
          meaning: Where did you last see her?
        - target: ¿Cómo se llama y cuántos años tiene?
          meaning: What’s her name, and how old is she?
    being-followed:
      target: Me están siguiendo.
      english: I’m being followed.
      responses:
        - target: Entre aquí.
          meaning: Come in here.
        - target: Quédese conmigo, llamo a la policía.
          meaning: Stay with me, I’ll call the police.
    been-sexually-assaulted:
      target: He sufrido una agresión sexual.
      english: I’ve been sexually assaulted.
      responses:
        - target: Aquí está a salvo, voy a pedir ayuda.
          meaning: You’re safe here, I’ll get help.
        - target: ¿Quiere que le acompañe al hospital?
          meaning: Would you like me to go to hospital with you?
    leave-alone:
      target: ¡Déjeme en paz!
      english: Leave me alone!
      responses:
        - target: Vale, ya me voy.
          meaning: All right, I’m going.
        - target: ¿Necesita ayuda?
          meaning: Do you need help?
