import '@/ui/configureStyleSheet'
