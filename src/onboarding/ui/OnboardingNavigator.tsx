import { createStackNavigator } from '@react-navigation/stack'
import { type ReactElement, useState } from 'react'
import { useStackOptions } from '@/routes'
import type { Goal } from '@domain/books'
import { AgeScreen } from './AgeScreen'
import { FirstMentorScreen } from './FirstMentorScreen'
import { GoalsScreen } from './GoalsScreen'
import { WelcomeScreen } from './WelcomeScreen'

const INITIAL_AGE = 25

const Stack = createStackNavigator<Record<'Welcome' | 'Goals' | 'Age' | 'FirstMentor', undefined>>()

/** Holds the choices, so that they survive going back and a failed account creation. */
export function OnboardingNavigator(): ReactElement {
  const [goals, setGoals] = useState<Goal[]>([])
  const [age, setAge] = useState(INITIAL_AGE)
  const [aiConsent, setAiConsent] = useState<boolean | null>(null)

  return (
    <Stack.Navigator screenOptions={useStackOptions('slide_from_right')}>
      <Stack.Screen name="Welcome">
        {({ navigation }) => <WelcomeScreen onBegin={() => navigation.navigate('Goals')} />}
      </Stack.Screen>
      <Stack.Screen name="Goals">
        {({ navigation }) => (
          <GoalsScreen
            goals={goals}
            onChange={setGoals}
            onBack={navigation.goBack}
            onContinue={() => navigation.navigate('Age')}
          />
        )}
      </Stack.Screen>
      {/* The dial's handle lies inside the edge area of the back gesture. */}
      <Stack.Screen name="Age" options={{ gestureEnabled: false }}>
        {({ navigation }) => (
          <AgeScreen
            age={age}
            onChange={setAge}
            onBack={navigation.goBack}
            onContinue={() => navigation.navigate('FirstMentor')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="FirstMentor">
        {({ navigation }) => (
          <FirstMentorScreen
            goals={goals}
            age={age}
            aiConsent={aiConsent}
            onChange={setAiConsent}
            onBack={navigation.goBack}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  )
}
