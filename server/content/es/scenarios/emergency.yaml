note: >-
  Call 112 free from any phone for an ambulance, the police or the fire brigade; say where you are first, and ask for English. The National
  Police are on 091 and the Guardia Civil on 062. A hospital’s emergency department is signed “Urgencias”, and insurers will want a police
  report, “una denuncia”, after a theft.
sections:
  Getting help:
    help:
      intent: shout_help
      target: ¡Socorro!
      english: Help!
      responses:
        - target: ¿Qué pasa?
          meaning: What’s wrong?
          answers:
            - target: Necesito una ambulancia.
              english: I need an ambulance.
            - target: Llame a la policía.
              english: Call the police.
            - target: Venga conmigo, rápido.
              english: Come with me, quickly.
        - target: ¡Ya voy!
          meaning: I’m coming!
    call-ambulance:
      intent: call_ambulance
      target: ¡Llame a una ambulancia!
      english: Call an ambulance!
      responses:
        - target: Estoy llamando al uno, uno, dos.
          meaning: I’m calling 112.
        - target: Ya viene de camino.
          meaning: It’s on its way.
    call-police:
      intent: call_police
      target: ¡Llame a la policía!
      english: Call the police!
      responses:
        - target: Ahora mismo llamo.
          meaning: I’m calling right now.
        - target: Hay un agente allí.
          meaning: There’s an officer over there.
    fire-call-fire-brigade:
      intent: report_fire
      target: ¡Fuego! ¡Llamen a los bomberos!
      english: Fire! Call the fire brigade!
      responses:
        - target: ¡Salgan por la escalera!
          meaning: Get out by the stairs!
        - target: ¿Queda alguien dentro?
          meaning: Is anyone still inside?
          answers:
            - target: Sí, hay gente dentro.
              english: Yes, there are people inside.
            - target: No, han salido todos.
              english: No, everyone is out.
            - target: No lo sé.
              english: I don’t know.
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
          answers:
            - target: Sí, hay heridos.
              english: Yes, people are hurt.
            - target: No, no hay heridos.
              english: No, nobody is hurt.
            - target: No lo sé.
              english: I don’t know.
        - target: ¿En qué carretera y kilómetro?
          meaning: On which road, at which kilometre?
          answers:
            - target: Se lo enseño en el mapa.
              english: I’ll show you on the map.
            - target: No lo sé, ¿puede localizar mi móvil?
              english: I don’t know. Can you locate my phone?
    someone-drowning:
      intent: report_drowning
      target: ¡Hay alguien ahogándose en el agua!
      english: Someone is drowning!
      responses:
        - target: ¡Aviso al socorrista!
          meaning: I’ll get the lifeguard!
        - target: ¿Dónde? ¡Señálelo!
          meaning: Where? Point to them!
    state-emergency-location:
      intent: state_emergency_location
      target: Estamos en {address}.
      english: We’re at {address}.
      slots: {address: address}
      responses:
        - target: La ayuda va de camino.
          meaning: Help is on its way.
        - target: No cuelgue y no se muevan de ahí.
          meaning: Stay on the line and stay where you are.
    report-accident:
      intent: report_accident
      target: Ha habido un accidente. Hay una persona herida.
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: No la mueva; pido una ambulancia.
          meaning: Don’t move them; I’ll get an ambulance.
        - target: ¿Está consciente?
          meaning: Are they conscious?
          answers:
            - target: Sí, está consciente.
              english: Yes, they’re conscious.
            - target: No, no responde.
              english: No, they’re not responding.
    ask-use-phone:
      intent: ask_use_phone
      target: ¿Me deja su teléfono? Es una emergencia.
      english: May I use your phone? It’s an emergency.
      responses:
        - target: Tome, llame.
          meaning: Here, make the call.
        - target: Dígame el número y llamo yo.
          meaning: Tell me the number and I’ll call.
  Medical:
    need-doctor-urgently:
      intent: need_doctor
      target: Necesito un médico urgentemente.
      english: I need a doctor urgently.
      responses:
        - target: ¿Puede andar?
          meaning: Can you walk?
          answers:
            - target: Sí, puedo andar.
              english: Yes, I can walk.
            - target: No, no puedo.
              english: No, I can’t.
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
          answers:
            - target: Desde hace {elapsed}.
              english: For {elapsed}.
              slots: {elapsed: recent_time}
            - target: Acaba de empezar.
              english: It has just started.
    diabetes-need-sugar:
      target: Tengo diabetes y necesito azúcar.
      english: I have diabetes and need sugar.
      responses:
        - target: Tome este zumo.
          meaning: Drink this juice.
        - target: ¿Llamo a una ambulancia?
          meaning: Shall I call an ambulance?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: Primero deme azúcar, por favor.
              english: Give me sugar first, please.
    where-nearest-hospital-e:
      intent: ask_emergency_department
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
    report-cannot-breathe:
      intent: report_cannot_breathe
      target: No puedo respirar.
      english: I can’t breathe.
      responses:
        - target: Llamo a una ambulancia ahora mismo.
          meaning: I’m calling an ambulance right now.
        - target: Siéntese, me quedo con usted.
          meaning: Sit down, I’ll stay with you.
    report-chest-pain:
      intent: report_chest_pain
      target: Tengo un dolor muy fuerte en el pecho.
      english: I have severe chest pain.
      responses:
        - target: Siéntese y no se mueva; pido una ambulancia.
          meaning: Sit down and keep still; I’ll get an ambulance.
        - target: ¿Tiene problemas de corazón?
          meaning: Do you have heart trouble?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: No lo sé.
              english: I don’t know.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Tengo un ataque de asma. Necesito mi inhalador.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: ¿Dónde lo tiene?
          meaning: Where is it?
          answers:
            - target: En el bolso.
              english: In my bag.
            - target: No lo tengo; llame a una ambulancia.
              english: I don’t have it; call an ambulance.
        - target: Siéntese, voy a pedir ayuda.
          meaning: Sit down, I’ll get help.
    locate-adrenaline-pen:
      intent: locate_adrenaline_pen
      target: Tengo el autoinyector de adrenalina en el bolso.
      english: My adrenaline pen is in my bag.
      responses:
        - target: Ya lo tengo.
          meaning: I’ve got it.
        - target: ¿Dónde se lo pongo?
          meaning: Where do I inject it?
          answers:
            - target: En la parte de fuera del muslo.
              english: In the outer thigh.
            - target: Démelo, me lo pongo yo.
              english: Give it to me, I’ll do it myself.
    report-low-blood-sugar:
      intent: report_low_blood_sugar
      target: Tengo diabetes y me ha bajado el azúcar. Necesito algo con azúcar.
      english: I have diabetes and my blood sugar is low. I need something with sugar.
      responses:
        - target: Le traigo un zumo.
          meaning: I’ll bring you some juice.
        - target: Tome estos sobres de azúcar.
          meaning: Take these sachets of sugar.
    report-fall:
      intent: report_fall
      target: Me he caído y no puedo levantarme.
      english: I’ve fallen and can’t get up.
      responses:
        - target: No se mueva, pido ayuda.
          meaning: Don’t move, I’ll get help.
        - target: ¿Dónde le duele?
          meaning: Where does it hurt?
          answers:
            - target: '{pain}.'
              english: '{pain}.'
              slots: {pain: injury_pain}
            - target: Aquí.
              english: Here.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Estoy embarazada y necesito ayuda urgente.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Ya llamo a la ambulancia.
          meaning: I’m calling the ambulance now.
        - target: ¿De cuánto está?
          meaning: How far along are you?
          answers:
            - target: De {weeks}.
              english: '{weeks}.'
              slots: {weeks: week_count=30}
            - target: Estoy de parto.
              english: I’m in labour.
  Someone is ill:
    they-not-breathing-bring:
      intent: report_not_breathing
      target: No respira, ¡traigan un desfibrilador!
      english: They’re not breathing. Bring a defibrillator!
      responses:
        - target: ¡Voy a por él!
          meaning: I’ll get it!
        - target: Empiece el masaje cardíaco.
          meaning: Start chest compressions.
    ask-defibrillator:
      intent: ask_defibrillator
      target: ¡Traigan un desfibrilador!
      english: Get a defibrillator!
      responses:
        - target: ¡Hay uno en la entrada, voy!
          meaning: There’s one at the entrance, I’m going!
        - target: Aquí no hay; llamo al uno, uno, dos.
          meaning: There isn’t one here; I’m calling 112.
    report-unconscious:
      intent: report_unconscious
      target: Hay una persona inconsciente.
      english: Someone is unconscious.
      responses:
        - target: Llamo a una ambulancia.
          meaning: I’m calling an ambulance.
        - target: ¿Respira?
          meaning: Are they breathing?
          answers:
            - target: Sí, respira.
              english: Yes, they’re breathing.
            - target: No respira.
              english: They’re not breathing.
            - target: No lo sé.
              english: I don’t know.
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
    they-choking:
      intent: report_choking
      target: Se está atragantando.
      english: They’re choking.
      responses:
        - target: ¿Puede toser?
          meaning: Can they cough?
          answers:
            - target: Sí, está tosiendo.
              english: Yes, they’re coughing.
            - target: No, no puede toser ni respirar.
              english: No, they can’t cough or breathe.
        - target: Déjeme, sé qué hacer.
          meaning: Let me, I know what to do.
    they-bleeding-heavily:
      intent: report_heavy_bleeding
      target: Está sangrando mucho.
      english: They’re bleeding heavily.
      responses:
        - target: Apriete fuerte la herida.
          meaning: Press hard on the wound.
        - target: Traigo el botiquín.
          meaning: I’ll get the first-aid kit.
    think-stroke:
      intent: report_stroke
      target: Creo que es un ictus.
      english: I think it’s a stroke.
      responses:
        - target: ¿A qué hora ha empezado?
          meaning: What time did it start?
          answers:
            - target: Hace {elapsed}.
              english: '{elapsed} ago.'
              slots: {elapsed: recent_time}
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
            - target: No lo sé.
              english: I don’t know.
        - target: No le dé nada de beber.
          meaning: Don’t give them anything to drink.
    severe-allergic-reaction-adrenaline:
      intent: report_anaphylaxis
      target: Es una reacción alérgica grave, hace falta adrenalina.
      english: It’s a severe allergic reaction. Adrenaline is needed.
      responses:
        - target: ¿Lleva un autoinyector?
          meaning: Is there an auto-injector?
          answers:
            - target: Sí, está en el bolso.
              english: Yes, it’s in the bag.
            - target: No, llame a una ambulancia.
              english: No, call an ambulance.
            - target: Ya lo hemos usado.
              english: We’ve already used it.
        - target: Llamo a emergencias ya.
          meaning: I’m calling the emergency services now.
    think-heatstroke:
      target: Creo que es un golpe de calor.
      english: I think it’s heatstroke.
      responses:
        - target: Hay que ponerle a la sombra y mojarle la piel.
          meaning: We need to get them into the shade and wet their skin.
        - target: Voy a llamar a emergencias.
          meaning: I’m going to call the emergency services.
    report-seizure:
      intent: report_seizure
      target: Hay una persona con convulsiones.
      english: Someone is having a seizure.
      responses:
        - target: No la sujete ni le meta nada en la boca.
          meaning: Don’t hold them down or put anything in their mouth.
        - target: ¿Cuánto tiempo lleva así?
          meaning: How long has it been going on?
          answers:
            - target: Acaba de empezar.
              english: It has just started.
            - target: Más de cinco minutos.
              english: More than five minutes.
    report-poisoning:
      intent: report_poisoning
      target: Mi hijo se ha tragado algo tóxico.
      english: My child has swallowed something poisonous.
      responses:
        - target: No le haga vomitar; llamo a emergencias.
          meaning: Don’t make them vomit; I’m calling the emergency services.
        - target: ¿Qué ha tomado?
          meaning: What did they take?
          answers:
            - target: Esto, aquí está el envase.
              english: This, here’s the container.
            - target: No lo sé.
              english: I don’t know.
  Police and safety:
    find-child:
      intent: report_missing_son
      target: No encuentro a mi hijo.
      english: I can’t find my son.
      responses:
        - target: ¿Cuántos años tiene y qué ropa lleva?
          meaning: How old is he, and what is he wearing?
          answers:
            - target: Tiene {years} y va de {colour}.
              english: He’s {years} old and dressed in {colour}.
              slots: {years: child_age=6, colour: colour}
            - target: Le enseño una foto.
              english: I’ll show you a photo.
        - target: Enséñeme una foto.
          meaning: Show me a photo.
    find-daughter:
      intent: report_missing_daughter
      target: Mi hija se ha perdido.
      english: My daughter is lost.
      responses:
        - target: ¿Dónde la ha visto por última vez?
          meaning: Where did you last see her?
          answers:
            - target: Aquí mismo, hace {elapsed}.
              english: Right here, {elapsed} ago.
              slots: {elapsed: recent_time}
            - target: '{near}.'
              english: '{near}.'
              slots: {near: near_place}
        - target: ¿Cómo se llama y cuántos años tiene?
          meaning: What’s her name, and how old is she?
          answers:
            - target: Se llama {name} y tiene {years}.
              english: Her name is {name} and she’s {years} old.
              slots: {name: first_name, years: child_age=6}
            - target: Se lo escribo.
              english: I’ll write it down for you.
    being-followed:
      intent: report_being_followed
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
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: Primero llame a la policía.
              english: Call the police first.
            - target: Ahora no.
              english: Not right now.
    leave-alone:
      intent: say_leave_me_alone
      target: ¡Déjeme en paz!
      english: Leave me alone!
      responses:
        - target: Vale, ya me voy.
          meaning: All right, I’m going.
        - target: ¿Necesita ayuda?
          meaning: Do you need help?
          answers:
            - target: Sí, llame a la policía.
              english: Yes, call the police.
            - target: Sí, quédese conmigo.
              english: Yes, stay with me.
            - target: No, gracias.
              english: No, thank you.
    say-do-not-touch:
      intent: say_do_not_touch
      target: ¡No me toque!
      english: Don’t touch me!
      responses:
        - target: Perdone.
          meaning: Sorry.
        - target: ¿Le están molestando?
          meaning: Is someone bothering you?
          answers:
            - target: Sí, ayúdeme, por favor.
              english: Yes, please help me.
            - target: Ya no, gracias.
              english: Not any more, thanks.
    report-assault:
      intent: report_assault
      target: Me han agredido.
      english: I’ve been attacked.
      responses:
        - target: Quédese aquí, llamo a la policía.
          meaning: Stay here, I’m calling the police.
        - target: ¿Necesita un médico?
          meaning: Do you need a doctor?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
  Theft and loss:
    shout-thief:
      intent: shout_thief
      target: ¡Al ladrón!
      english: Stop, thief!
      responses:
        - target: ¡Se ha ido por allí!
          meaning: They went that way!
        - target: No le siga; llamo a la policía.
          meaning: Don’t follow; I’m calling the police.
    report-stolen-item:
      intent: report_stolen_item
      target: Me han robado {belonging}.
      english: Someone has stolen {belonging}.
      slots: {belonging: belonging=wallet}
      responses:
        - target: Ponga una denuncia en comisaría.
          meaning: Report it at the police station.
        - target: ¿Cuándo ha sido?
          meaning: When did it happen?
          answers:
            - target: Ahora mismo.
              english: Just now.
            - target: Hace {elapsed}.
              english: '{elapsed} ago.'
              slots: {elapsed: elapsed_time=one_hour}
    wallet-phone-been-stolen:
      target: Me han robado la cartera y el móvil.
      english: My wallet and phone have been stolen.
      responses:
        - target: Bloquee las tarjetas cuanto antes.
          meaning: Block your cards as soon as you can.
        - target: ¿Le han hecho daño?
          meaning: Did they hurt you?
          answers:
            - target: Sí, necesito un médico.
              english: Yes, I need a doctor.
            - target: No, estoy bien.
              english: No, I’m all right.
    lost-passport:
      intent: report_lost_item
      target: He perdido {belonging}.
      english: I’ve lost {belonging}.
      slots: {belonging: belonging}
      responses:
        - target: Pregunte en objetos perdidos.
          meaning: Ask at lost property.
        - target: Si es un documento, denuncie la pérdida y llame a su consulado.
          meaning: If it’s a document, report the loss and call your consulate.
        - target: ¿Dónde ha sido?
          meaning: Where did it happen?
          answers:
            - target: '{near}.'
              english: '{near}.'
              slots: {near: near_place}
            - target: No lo sé.
              english: I don’t know.
    want-report-crime:
      target: Quiero poner una denuncia.
      english: I want to report a crime.
      responses:
        - target: Tiene que ir a comisaría.
          meaning: You need to go to the police station.
        - target: ¿Necesita un intérprete?
          meaning: Do you need an interpreter?
          answers:
            - target: Sí, un intérprete de inglés.
              english: Yes, an English interpreter.
            - target: No, gracias.
              english: No, thank you.
    contact-embassy:
      intent: contact_embassy
      target: Necesito contactar con mi embajada.
      english: I need to contact my embassy.
      responses:
        - target: Le busco el teléfono.
          meaning: I’ll find you the number.
        - target: ¿De qué país es usted?
          meaning: Which country are you from?
          answers:
            - target: Soy {origin}.
              english: I’m {origin}.
              slots: {origin: from_country}
            - target: Aquí tiene mi pasaporte.
              english: Here’s my passport.
  Danger:
    shout-warning:
      intent: shout_warning
      target: ¡Cuidado!
      english: Look out!
      responses:
        - target: ¡Gracias, no lo había visto!
          meaning: Thanks, I hadn’t seen it!
        - target: Todo bien, gracias.
          meaning: All fine, thanks.
    ask-person-ok:
      intent: ask_person_ok
      target: ¿Está bien? ¿Necesita ayuda?
      english: Are you all right? Do you need help?
      responses:
        - target: Estoy bien, gracias.
          meaning: I’m fine, thanks.
        - target: Me encuentro mal, llame a una ambulancia.
          meaning: I feel ill; call an ambulance.
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: ¿Hay que evacuar? ¿Adónde tenemos que ir?
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Sí, salgan ahora mismo y síganme.
          meaning: Yes, leave now and follow me.
        - target: No, quédense dentro y esperen instrucciones.
          meaning: No, stay inside and wait for instructions.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: No me siento seguro. ¿Puedo quedarme aquí con usted?
      feminineForm: No me siento segura. ¿Puedo quedarme aquí con usted?
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Claro, quédese aquí.
          meaning: Of course, stay here.
        - target: ¿Quiere que llame a la policía?
          meaning: Do you want me to call the police?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
